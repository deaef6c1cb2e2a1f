import { act, screen } from '@testing-library/react-native';

import bundledSites from '@/core/generated/sites.json';
import { setTilt } from '@/state/radar/slice';
import type { RadarSite } from '@/state/sites/slice';
import { BeamStats } from '@/ui/inspector/BeamStats';

import { renderScreen } from '../../support/renderScreen';

test('a site of unknown elevation gives the beam height above its antenna', async () => {
  const site = bundledSites.find(({ id }) => id === 'CASBV') as RadarSite;
  const { store } = await renderScreen(
    <BeamStats site={site} position={{ groundRangeM: 50_000, bearingDeg: 0 }} />,
  );
  act(() => void store.dispatch(setTilt(0.5)));
  expect(screen.getByTestId('stat-Beam height')).toHaveTextContent(/1,914 ft/);
  expect(screen.getByText(/above the antenna/)).toBeOnTheScreen();
});
