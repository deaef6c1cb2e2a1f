import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { type ComponentType, useState } from 'react';

import { signInToSpotterNetwork } from '@/state/linkedAccounts/signIn';
import { selectIsDataPlanLinked } from '@/state/linkedAccounts/slice';
import { queueReport } from '@/state/reports/saving';
import { selectReports } from '@/state/reports/slice';
import { AccountsPage } from '@/ui/linkedAccounts/AccountsPage';
import { DetailsPage } from '@/ui/reports/form/DetailsPage';
import { ReportFormProvider } from '@/ui/reports/form/ReportFormProvider';
import { ReviewPage } from '@/ui/reports/form/ReviewPage';
import { TypePage } from '@/ui/reports/form/TypePage';
import { HistoryPage } from '@/ui/reports/history/HistoryPage';

import { advanceTime, renderScreen } from '../../support/renderScreen';
import { createCrowdDraft, createReportServices, CREDENTIALS } from '../../support/reports';

const PAGES: Record<string, ComponentType> = {
  '/report': TypePage,
  '/report/details': DetailsPage,
  '/report/review': ReviewPage,
  '/report/history': HistoryPage,
};

function ReportRoutes() {
  const [path, setPath] = useState('/report');
  jest.mocked(router.push).mockImplementation((href) => setPath(String(href)));
  const Page = PAGES[path]!;
  return (
    <ReportFormProvider>
      <Page />
    </ReportFormProvider>
  );
}

async function press(...texts: string[]) {
  for (const text of texts) {
    fireEvent.press(screen.queryByText(text) ?? screen.getByLabelText(text));
    await advanceTime();
  }
}

async function renderSpotterForm() {
  const rendered = await renderScreen(<ReportRoutes />, createReportServices());
  await act(() => rendered.store.dispatch(signInToSpotterNetwork(CREDENTIALS)));
  await press('Spotter Network');
  return rendered;
}

describe('the report form', () => {
  test('sends the hail size of the chosen object', async () => {
    const { services } = await renderSpotterForm();
    await press('Hail', 'Golf ball', 'Review', 'Send report');
    const [request] = services.server.getRequests('/reports');
    expect(JSON.parse(request!.data)).toMatchObject({ type: 'hail', hailSizeMm: expect.closeTo(44.45) });
  });

  test('queues one report for a double tap', async () => {
    const { store } = await renderSpotterForm();
    await press('Tornado', 'Review');
    fireEvent.press(screen.getByText('Send report'));
    await press('Send report');
    expect(selectReports(store.getState())).toHaveLength(1);
  });

  test('does not reach the review without a hail size', async () => {
    await renderSpotterForm();
    await press('Hail', 'Review');
    expect(screen.getByText('Choose the size of the largest stone.')).toBeOnTheScreen();
  });

  test('says that mPING takes no notes', async () => {
    await renderScreen(<ReportRoutes />, createReportServices());
    await press('Rain/Snow');
    expect(screen.getByText('mPING doesn’t take notes.')).toBeOnTheScreen();
  });

  test('says when mPING is disabled', async () => {
    const services = createReportServices();
    services.server.handlers.set('/reports/menu', () => ({ data: { isEnabled: false, categories: [] } }));
    await renderScreen(<ReportRoutes />, services);
    expect(screen.getByText('mPING is unavailable')).toBeOnTheScreen();
  });
});

test('a report that may have been received is retried under a new id after a warning', async () => {
  const services = createReportServices();
  services.backend.outcome = { status: 'failed', failure: 'may_have_been_received' };
  const { store } = await renderScreen(<ReportRoutes />, services);
  await act(() => store.dispatch(queueReport(createCrowdDraft())));
  await advanceTime(2000);
  await press('Report history', 'Retry as a new report');
  expect(screen.getByText(/could be a duplicate/)).toBeOnTheScreen();
  await press('Continue', 'Review', 'Send report');
  expect(new Set(services.server.getRequests('/reports').map(({ data }) => JSON.parse(data).id)).size).toBe(
    2,
  );
});

describe('the Accounts page', () => {
  test.each([
    [{ status: 401, data: { code: 'spotter_credentials_invalid' } }, 'That username or password is wrong.'],
    [
      { status: 409, data: { code: 'spotter_account_suspended' } },
      'Spotter Network has suspended this account.',
    ],
    [{ data: { token: 'token', marker: 1, canReport: false } }, 'This account can’t report'],
  ])('shows the state for the sign-in response %j', async (response, expectedText) => {
    const services = createReportServices();
    services.server.handlers.set('/spotter/sessions', () => response);
    await renderScreen(<AccountsPage />, services);
    fireEvent.changeText(screen.getByLabelText('Username'), CREDENTIALS.username);
    fireEvent.changeText(screen.getByLabelText('Password'), CREDENTIALS.password);
    await press('Sign in');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('links a data plan', async () => {
    const services = createReportServices();
    services.server.handlers.set('/data-plan/account', () => ({ data: { providerName: 'Provider' } }));
    const { store } = await renderScreen(<AccountsPage />, services);
    fireEvent.changeText(screen.getByLabelText('Key'), ` ${'a1'.repeat(16)} `);
    await press('Link data plan');
    expect(selectIsDataPlanLinked(store.getState())).toBe(true);
  });
});
