import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useState } from 'react';

import { describeOutage } from '@/core/alerts/status';
import { refreshAlerts } from '@/state/alerts/endpoint';
import { selectCountryFeedHealth, selectFeedHealth } from '@/state/alerts/selectors';
import { selectNow } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

import { Banner } from '../primitives/Banner';
import { StateView } from '../primitives/StateView';

const MESSAGES = {
  request: 'Couplet can’t reach its server. New warnings and updates may be missing.',
  upstream: 'The weather service isn’t responding. New warnings and updates may be missing.',
  license: 'Couplet isn’t licensed to show them. Check your national weather service.',
};

interface OutageNoticeProps {
  /** For a sheet that has no alert to show. */
  isFullSize?: boolean;
  /** Reports on this country's feed instead of the local ones. */
  country?: string;
}

/** Renders nothing while the feed works. */
export function OutageNotice({ isFullSize = false, country }: OutageNoticeProps) {
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);
  const health = useAppSelector((state) =>
    country ? selectCountryFeedHealth(state, country) : selectFeedHealth(state),
  );
  const title = describeOutage(health, useAppSelector(selectNow), useAppSelector(selectTimeDisplay));
  const { outage } = health;
  if (!title || !outage) return null;

  async function retryRequest() {
    setIsRetrying(true);
    await dispatch(refreshAlerts());
    setIsRetrying(false);
  }

  const retryAction = { label: isRetrying ? 'Checking…' : 'Retry', onPress: () => void retryRequest() };
  const Notice = isFullSize ? StateView : Banner;
  return (
    <Notice
      icon={CloudSlashIcon}
      title={title}
      message={MESSAGES[outage.cause]}
      action={outage.cause === 'license' ? undefined : retryAction}
    />
  );
}
