import { Columns } from '../primitives/Columns';
import { Page } from '../primitives/Page';
import { FeatureGate } from '../store/FeatureGate';
import { ArchiveForm } from './ArchiveForm';
import { NotableEvents } from './NotableEvents';
import { ShareLinkSection } from './ShareLinkSection';

export function ArchivePage() {
  return (
    <Page title="Archive">
      <FeatureGate feature="archive">
        <Columns
          first={
            <>
              <ArchiveForm />
              <ShareLinkSection />
            </>
          }
          second={<NotableEvents />}
        />
      </FeatureGate>
    </Page>
  );
}
