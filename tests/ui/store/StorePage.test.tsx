import { act, fireEvent, screen } from '@testing-library/react-native';

import { BASE_ENTITLEMENT } from '@/core/billing/entitlement';
import { selectTier } from '@/state/entitlement';
import { StorePage } from '@/ui/store/StorePage';

import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderScreen } from '../../support/renderScreen';

async function pressAndWait(text: string, durationMs = 100) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(durationMs);
}

test('a purchase unlocks its tier', async () => {
  const { store } = await renderScreen(<StorePage initialTier={2} />);
  await pressAndWait('Monthly');
  await pressAndWait('Subscribe for $14.99 a month');
  expect(selectTier(store.getState())).toBe(2);
});

test.each([
  ['refused', 'The purchase was declined'],
  ['cancelled', 'You canceled'],
  ['pending', 'Waiting for approval'],
  ['timeout', 'The store took too long to answer'],
  ['unreachable', 'The store cannot be reached'],
] as const)(
  'a purchase that fails as %s shows its cause and keeps the tier',
  async (failure, expectedText) => {
    const { store, services } = await renderScreen(
      <StorePage initialTier={2} />,
      createFakeServices({ tier: 1 }),
    );
    act(() => services.billing.update({ failure }));
    await pressAndWait('Subscribe for $99.99 a year', 10_000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(selectTier(store.getState())).toBe(1);
  },
);

test('a restore without a subscription says so', async () => {
  await renderScreen(<StorePage initialTier={1} />);
  await pressAndWait('Restore purchases');
  expect(screen.getByText('No active subscription was found')).toBeOnTheScreen();
});

test('an approval replaces the pending notice', async () => {
  const { services } = await renderScreen(<StorePage initialTier={1} />);
  act(() => services.billing.update({ failure: 'pending' }));
  await pressAndWait('Subscribe for $9.99 a year');
  act(() => services.billing.update({ entitlement: { ...BASE_ENTITLEMENT, tier: 1 } }));
  expect(screen.getByText('Tier 1 is unlocked')).toBeOnTheScreen();
});

test('the comparison tells a screen reader which tiers have a feature', async () => {
  await renderScreen(<StorePage initialTier={1} />);
  expect(screen.getByLabelText(/^Lightning\..*Included in Tier 1, Tier 2$/)).toBeOnTheScreen();
});
