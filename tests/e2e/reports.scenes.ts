import type { ReportDraft, ReportRecord } from '@/state/reports/types';

import { type App, type LaunchOptions, NORMAN } from './support/App';
import { chooseOption, signInSpotter, submitRainReport, waitForStoredMenu } from './support/reports';
import { defineScene } from './support/scenes';

const ACCOUNT = { label: 'spotter', marker: 101, status: 'active' };
const SIGNED_IN = { linkedAccounts: { spotter: ACCOUNT, dataPlan: null } };
const SIGHTING = { time: '2026-05-20T20:52:00Z', ...NORMAN };
const FLAGS = {
  isWindMeasured: false,
  hasDamage: false,
  hasInjury: false,
  isTimeExact: true,
  isGpsPosition: true,
};

function createRecord(content: ReportDraft['content'], outcome: Partial<ReportRecord>): ReportRecord {
  const counters = { attemptCount: 1, wasSubmitted: true, pollCount: 1, dueAtMs: 0, isAcknowledged: false };
  const id = JSON.stringify(content);
  return {
    id,
    content,
    crowdNames: null,
    isPin: false,
    stage: 'sent',
    failure: null,
    ...counters,
    ...outcome,
  };
}

const RECORDS = [
  createRecord(
    {
      target: 'spotter',
      type: 'tornado',
      notes: 'Cone, 2 miles west, moving northeast.',
      ...SIGHTING,
      ...FLAGS,
    },
    { stage: 'failed', failure: 'may_have_been_received' },
  ),
  createRecord(
    { target: 'spotter', type: 'hail', hailSizeMm: 1.75 * 25.4, notes: '', ...SIGHTING, ...FLAGS },
    {},
  ),
];

async function openType(app: App, type: string, options: LaunchOptions = {}) {
  await app.launch({ path: '/report', state: SIGNED_IN, ...options });
  await app.pressButton(type);
}

defineScene('report-spotter', (app) => app.launch({ path: '/report', state: SIGNED_IN }));
defineScene('report-crowd', (app) => app.launch({ path: '/report' }));

defineScene('report-signed-out', async (app) => {
  await app.launch({ path: '/report' });
  await chooseOption(app, 'Spotter Network');
});

defineScene('report-menu-failed', async (app) => {
  await app.failRequests('/reports/menu', 502);
  await app.launch({ path: '/report' });
});

defineScene('report-hail', async (app) => {
  await openType(app, 'Hail');
  await chooseOption(app, 'Golf ball');
});

defineScene('report-wind', async (app) => {
  await openType(app, 'Wind');
  await chooseOption(app, 'Large limbs');
});

defineScene('report-rain', (app) => openType(app, 'Rain/Snow', { state: {} }));

defineScene('report-errors', async (app) => {
  await openType(app, 'Other', { position: null });
  await app.pressButton('Review');
});

defineScene('report-pin', async (app) => {
  await openType(app, 'Tornado');
  await chooseOption(app, 'Map pin');
});

defineScene('report-review', async (app) => {
  await openType(app, 'Hail');
  await chooseOption(app, 'Golf ball');
  await app.page.getByLabel('Notes').fill('Covering the ground on Highway 9. Windshields broken.');
  await app.page.context().setOffline(true);
  await app.pressButton('Review');
});

defineScene('report-discard', async (app) => {
  await openType(app, 'Tornado');
  await app.page.getByLabel('Notes').fill('Cone');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.page.getByRole('alertdialog').waitFor();
});

defineScene('report-history-empty', (app) => app.launch({ path: '/report/history' }));

defineScene('report-history', async (app) => {
  await app.launch({ state: { ...SIGNED_IN, reports: { records: RECORDS } } });
  await waitForStoredMenu(app);
  await app.page.context().setOffline(true);
  await submitRainReport(app);
  await app.pressButton('Report queued');
});

defineScene('report-chips', async (app) => {
  await app.launch({ state: { reports: { records: RECORDS } } });
  await app.pressButton(/^More$/);
  await app.pressButton(/^Accounts/);
  await signInSpotter(app);
  await app.page.getByRole('switch', { name: 'Share my location' }).click();
  await app.pressButton('Back');
});

defineScene('accounts-wrong-password', async (app) => {
  await app.launch({ path: '/accounts' });
  await signInSpotter(app, 'spotter', 'wrong');
});

defineScene('accounts-revoked', (app) => {
  const revoked = { ...ACCOUNT, status: 'revoked' };
  return app.launch({
    path: '/accounts',
    state: { linkedAccounts: { spotter: revoked, dataPlan: revoked } },
  });
});

defineScene('accounts-linked', async (app) => {
  await app.launch({ path: '/accounts' });
  await signInSpotter(app);
  await app.page.getByRole('switch', { name: 'Share my location' }).click();
  await app.page.getByLabel('Key', { exact: true }).fill('0123456789abcdef0123456789abcdef');
  await app.pressButton('Link data plan');
});

defineScene('accounts-restricted-denied', async (app) => {
  await app.launch({ path: '/accounts', position: null });
  await signInSpotter(app, 'trainee');
  await app.page.getByRole('switch', { name: 'Share my location' }).click();
});
