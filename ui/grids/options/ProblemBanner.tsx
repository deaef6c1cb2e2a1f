import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { GlobeXIcon } from 'phosphor-react-native/src/icons/GlobeX';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';

import type { GridKind } from '@/core/grids/kinds';
import { retryGridLayer } from '@/state/grids/listing';
import { selectGridStatus } from '@/state/grids/status';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { Banner } from '../../primitives/Banner';

const PROBLEMS = {
  gap: {
    icon: ClockCountdownIcon,
    title: 'The source has a gap',
    message: 'Try another time or product.',
  },
  outOfCoverage: {
    icon: GlobeXIcon,
    title: 'Outside the coverage',
    message: 'Move the map, or try another product.',
  },
  offline: {
    icon: WifiSlashIcon,
    title: 'No connection',
    message: 'The layer updates when the signal returns.',
  },
  error: {
    icon: WarningIcon,
    title: 'This layer could not be loaded',
    message: 'Couplet keeps trying.',
  },
};

export function ProblemBanner({ kind }: { kind: GridKind }) {
  const dispatch = useAppDispatch();
  const statusKind = useAppSelector((state) => selectGridStatus(state, kind).kind);
  if (statusKind === 'ready' || statusKind === 'loading') return null;
  const retry = { label: 'Retry', onPress: () => dispatch(retryGridLayer(kind)) };
  return <Banner {...PROBLEMS[statusKind]} action={statusKind === 'outOfCoverage' ? undefined : retry} />;
}
