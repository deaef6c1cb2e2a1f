import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Tier } from '@/core/billing/entitlement';
import { MINUTE_MS } from '@/core/time';
import { BulletinArchivePage } from '@/ui/text/products/BulletinArchivePage';
import { ProductPage } from '@/ui/text/products/ProductPage';
import { TextProductsPage } from '@/ui/text/products/TextProductsPage';

import { createFakeServices, type FakeResponse } from '../../support/fakeServices';
import { NOW_MS } from '../../support/featureResponses';
import { advanceTime, renderScreen } from '../../support/renderScreen';
import { createProduct } from '../../support/textResponses';

const createList = (products: object[], unavailableSources: string[] = []) => ({
  data: { products, unavailableSources },
});

async function renderPage(page: ReactElement, response: FakeResponse, tier: Tier = 2) {
  const services = { ...createFakeServices({ tier }), getTime: () => NOW_MS };
  const setResponse = (next: FakeResponse) => services.server.handlers.set('/text', () => next);
  setResponse(response);
  await renderScreen(page, services);
  return { setResponse, getParams: () => services.server.getRequests('/text').map(({ params }) => params) };
}

test.each([
  ['the list', <TextProductsPage key="list" />, 0],
  ['the archive', <BulletinArchivePage key="archive" />, 1],
  ['an archived bulletin', <ProductPage key="bulletin" id="1" query={{ date: '2013-05-20' }} />, 1],
] as const)('%s requests nothing while it is locked', async (_name, page, tier) => {
  const { getParams } = await renderPage(page, createList([]), tier);
  expect(screen.getByText(`See Tier ${tier + 1}`)).toBeOnTheScreen();
  expect(getParams()).toEqual([]);
});

test('an unavailable feed is not shown as no statements', async () => {
  await renderPage(<TextProductsPage initialType="statement" />, createList([], ['US statements']));
  expect(screen.getByText('Unavailable: US statements.')).toBeOnTheScreen();
  expect(screen.queryByText('No statements in effect')).toBeNull();
});

test('a failed list loads on retry', async () => {
  const { setResponse } = await renderPage(<TextProductsPage />, { status: 502 });
  setResponse(createList([]));
  fireEvent.press(screen.getByText('Try again'));
  await advanceTime();
  expect(screen.getByText('No current text products')).toBeOnTheScreen();
});

test('a search for forecast discussions waits for an office', async () => {
  const { getParams } = await renderPage(<BulletinArchivePage />, createList([]));
  fireEvent.press(screen.getByText('Type'));
  fireEvent.press(screen.getByText('Forecast discussions'));
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Choose an office' })).toBeOnTheScreen();
  expect(getParams()).toEqual([{ type: 'discussion', date: '2026-05-20' }]);
});

test('a date outside the archive has its own message', async () => {
  await renderPage(<BulletinArchivePage />, { status: 422, data: { code: 'date_out_of_range' } });
  expect(screen.getByText('This date is not in the archive')).toBeOnTheScreen();
});

test('an open bulletin stays readable after it has left the list', async () => {
  const product = createProduct();
  const { setResponse } = await renderPage(<ProductPage id={product.id} query={{}} />, createList([product]));
  setResponse(createList([]));
  await advanceTime(MINUTE_MS + 100);
  expect(screen.getByText('No longer current')).toBeOnTheScreen();
  expect(screen.getByTestId('reflowed-text')).toHaveTextContent(/during the next hour/);
});
