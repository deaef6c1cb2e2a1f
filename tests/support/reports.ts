import type { CrowdMenu, ReportDraft, ReportReceipt } from '@/state/reports/types';

import { createFakeServices } from './fakeServices';

export const REPORT_POSITION = { lat: 35.2226, lon: -97.4395 };
export const SPOTTER_TOKEN = 'spotter-token';
export const CREDENTIALS = { username: 'spotter', password: 'secret-password' };

export const CROWD_MENU: CrowdMenu = {
  isEnabled: true,
  categories: [
    {
      name: 'Rain/Snow',
      options: [
        { id: 3, name: 'Rain' },
        { id: 5, name: 'Drizzle' },
      ],
    },
  ],
};

export function createCrowdDraft(): ReportDraft {
  return {
    content: { target: 'crowd', descriptionId: 3, time: new Date().toISOString(), ...REPORT_POSITION },
    crowdNames: { category: 'Rain/Snow', option: 'Rain' },
    isPin: false,
  };
}

export function createSpotterDraft(): ReportDraft {
  const flags = {
    isWindMeasured: false,
    hasDamage: false,
    hasInjury: false,
    isTimeExact: true,
    isGpsPosition: true,
  };
  const time = new Date().toISOString();
  return {
    content: { target: 'spotter', type: 'tornado', notes: '', time, ...REPORT_POSITION, ...flags },
    crowdNames: null,
    isPin: false,
  };
}

/** Services whose server signs a spotter in, and answers each report with `backend.outcome` when polled. */
export function createReportServices() {
  const services = createFakeServices();
  const { handlers } = services.server;
  const backend: { outcome: Omit<ReportReceipt, 'id'> } = { outcome: { status: 'sent', failure: null } };
  handlers.set('/reports/menu', () => ({ data: CROWD_MENU }));
  handlers.set('/reports', ({ data }) => {
    const { id } = JSON.parse(data);
    handlers.set(`/reports/${id}`, () => ({ data: { id, ...backend.outcome } }));
    return { status: 202, data: { id, status: 'queued', failure: null } };
  });
  handlers.set('/spotter/sessions', () => ({ data: { token: SPOTTER_TOKEN, marker: 101, canReport: true } }));
  handlers.set('/spotter/positions', () => ({ status: 204 }));
  services.location.allow(REPORT_POSITION);
  return { ...services, backend };
}
