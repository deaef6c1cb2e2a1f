import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useState } from 'react';

import { refreshAlerts } from '@/state/alerts/endpoint';
import { selectHasRequestFailed, selectOutageText } from '@/state/alerts/selectors';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { Banner } from '../primitives/Banner';
import { StateView } from '../primitives/StateView';

/** Renders nothing while the feed works. `isFullSize` suits a sheet that has no alert to show. */
export function OutageNotice({ isFullSize = false }: { isFullSize?: boolean }) {
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);
  const title = useAppSelector(selectOutageText);
  const cause = useAppSelector(selectHasRequestFailed)
    ? 'Couplet can’t reach its server.'
    : 'The weather service isn’t responding.';
  if (!title) return null;

  async function retryRequest() {
    setIsRetrying(true);
    await dispatch(refreshAlerts());
    setIsRetrying(false);
  }

  const Notice = isFullSize ? StateView : Banner;
  return (
    <Notice
      icon={CloudSlashIcon}
      title={title}
      message={`${cause} New warnings and updates may be missing.`}
      action={{ label: isRetrying ? 'Checking…' : 'Retry', onPress: () => void retryRequest() }}
    />
  );
}
