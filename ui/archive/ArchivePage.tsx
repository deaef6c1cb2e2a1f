import { Columns } from '../primitives/Columns';
import { Page } from '../primitives/Page';
import { PageGate } from '../store/PageGate';
import { ArchiveForm } from './ArchiveForm';
import { NotableEvents } from './NotableEvents';
import { ShareLinkSection } from './ShareLinkSection';

export function ArchivePage() {
  return (
    <PageGate feature="archive" title="Archive">
      <Page title="Archive">
        <Columns
          first={
            <>
              <ArchiveForm />
              <ShareLinkSection />
            </>
          }
          second={<NotableEvents />}
        />
      </Page>
    </PageGate>
  );
}
