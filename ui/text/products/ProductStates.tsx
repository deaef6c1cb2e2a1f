import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';

import type { ApiFailure } from '@/services/api/failure';

import { Banner } from '../../primitives/Banner';
import { StateView } from '../../primitives/StateView';
import type { ProductResult } from './useProductQuery';

const OFFLINE = {
  icon: WifiSlashIcon,
  title: 'You are offline',
  message: 'Reconnect to load text products.',
};
const UNAVAILABLE = {
  icon: WarningIcon,
  title: 'Text products are unavailable',
  message: 'The source did not answer. There may be bulletins that Couplet cannot show.',
};

/** The state of a request that has no data yet. */
export function PendingView({ failure, retry }: { failure: ApiFailure | null; retry: () => void }) {
  if (!failure) return <StateView title="Loading…" />;
  if (failure.code === 'date_out_of_range') {
    return (
      <StateView
        icon={CalendarXIcon}
        title="This date is not in the archive"
        message="Choose a day from the last 20 years, up to today."
      />
    );
  }
  const description = failure.kind === 'offline' ? OFFLINE : UNAVAILABLE;
  return <StateView {...description} action={{ label: 'Try again', onPress: retry }} />;
}

/** Says that a list on the screen is old or incomplete. */
export function ListProblemBanner({ list, failure, retry }: ProductResult) {
  if (!list) return null;
  const action = { label: 'Retry', onPress: retry };
  if (failure) {
    const { icon, title } = failure.kind === 'offline' ? OFFLINE : UNAVAILABLE;
    return <Banner {...{ icon, title, action }} message="Newer bulletins may be missing from this list." />;
  }
  if (list.unavailableSources.length === 0) return null;
  return (
    <Banner
      icon={WarningIcon}
      title="This list is incomplete"
      message={`Unavailable: ${list.unavailableSources.join(', ')}.`}
      action={action}
    />
  );
}
