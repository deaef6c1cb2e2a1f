import { CoupletAccountRow } from '../account/CoupletAccountRow';
import { Columns } from '../primitives/Columns';
import { Page } from '../primitives/Page';
import { Section } from '../primitives/Section';
import { useDiscardGuard } from '../primitives/useDiscardGuard';
import { DataPlanSection } from './DataPlanSection';
import { SpotterSection } from './SpotterSection';
import { useSignInForms } from './useSignInForms';

export function AccountsPage() {
  const { spotter, dataPlan } = useSignInForms();
  const { discardDialog } = useDiscardGuard(spotter.isDirty || dataPlan.isDirty, 'Leave without signing in?');
  return (
    <Page title="Accounts">
      <Columns
        first={<SpotterSection form={spotter} />}
        second={
          <>
            <DataPlanSection form={dataPlan} />
            <Section title="Couplet">
              <CoupletAccountRow />
            </Section>
          </>
        }
      />
      {discardDialog}
    </Page>
  );
}
