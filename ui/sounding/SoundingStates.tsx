import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';

import { findAdjacentTimes, type LaunchSlot } from '@/core/sounding/launches';
import type { ApiFailure } from '@/services/api/failure';

import { Banner } from '../primitives/Banner';
import { StateView } from '../primitives/StateView';
import { formatLaunchTime } from './formatting';

interface FailureProps {
  failure: ApiFailure;
  onRetry: () => void;
}

export function StoredCopyBanner({ failure, onRetry }: FailureProps) {
  const isOffline = failure.kind === 'offline';
  return (
    <Banner
      icon={isOffline ? WifiSlashIcon : WarningIcon}
      title={isOffline ? 'Offline' : 'Soundings are unavailable'}
      message="This is the last sounding you viewed."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

/** `subject` completes the sentence, such as "this sounding". */
export function FailureView({ failure, onRetry, subject }: FailureProps & { subject: string }) {
  const isOffline = failure.kind === 'offline';
  return (
    <StateView
      icon={isOffline ? WifiSlashIcon : WarningIcon}
      title={isOffline ? 'You are offline' : 'Soundings are unavailable'}
      message={
        isOffline ? `Reconnect to load ${subject}.` : 'The source did not answer. Try again in a few minutes.'
      }
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export interface GapViewProps {
  timeMs: number | null;
  slots: LaunchSlot[] | null;
  onSelectTime: (timeMs: number) => void;
  onChooseStation: () => void;
}

export function GapView({ timeMs, slots, onSelectTime, onChooseStation }: GapViewProps) {
  const { earlierMs, laterMs } = findAdjacentTimes(
    slots?.filter((slot) => slot.isAvailable) ?? [],
    timeMs ?? Infinity,
  );
  const nearbyMs = earlierMs ?? laterMs;
  return (
    <StateView
      icon={CloudSlashIcon}
      title={timeMs === null ? 'No recent sounding' : 'No sounding at this time'}
      message={
        timeMs === null
          ? 'The archive has no recent launch from this station.'
          : 'The balloon was not launched, or its data has not reached the archive.'
      }
      action={
        nearbyMs === null
          ? { label: 'Choose another station', onPress: onChooseStation }
          : { label: `Show ${formatLaunchTime(nearbyMs)}`, onPress: () => onSelectTime(nearbyMs) }
      }
    />
  );
}
