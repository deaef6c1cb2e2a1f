import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { GlobeXIcon } from 'phosphor-react-native/src/icons/GlobeX';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';

import type { LayerStatusKind } from '@/core/layers/status';

import { Banner } from '../primitives/Banner';

const PROBLEMS = {
  gap: {
    icon: ClockCountdownIcon,
    title: 'The source has a gap',
    message: 'Try another time.',
  },
  outOfCoverage: {
    icon: GlobeXIcon,
    title: 'Outside the coverage',
    message: 'Move the map to an area that this layer covers.',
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

export function ProblemBanner({
  statusKind,
  onRetry,
}: {
  statusKind: LayerStatusKind;
  onRetry?: () => void;
}) {
  if (statusKind === 'ready' || statusKind === 'loading') return null;
  const action = onRetry && statusKind !== 'outOfCoverage' ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Banner {...PROBLEMS[statusKind]} action={action} />;
}
