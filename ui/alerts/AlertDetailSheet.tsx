import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState } from 'react';

import { getOutlineCenter } from '@/core/alerts/geometry';
import { describeAllHazards } from '@/core/alerts/hazards';
import { isExpired } from '@/core/alerts/list';
import { formatTimeLeft, formatValidPeriod } from '@/core/alerts/times';
import { formatTime } from '@/core/time';
import type { Alert } from '@/state/alerts/types';
import {
  selectAlertById,
  selectAlertClock,
  selectAlertCredit,
  selectFeedState,
} from '@/state/alerts/selectors';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

import { useRevealBesideSheet } from '../features/useRevealBesideSheet';
import { Banner } from '../primitives/Banner';
import { Card } from '../primitives/Card';
import { Sheet } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';
import { StatGrid } from '../primitives/StatGrid';
import { Text } from '../primitives/Text';
import { AlertActions } from './AlertActions';
import { AlertFacts } from './AlertFacts';
import { AlertIcon } from './AlertIcon';
import { AlertText } from './AlertText';
import { OutageNotice } from './OutageNotice';

const LIST_ACTION = { label: 'See current', onPress: () => router.dismissTo('/alerts') };

const ENDED_STATE = (
  <StateView
    icon={ClockCounterClockwiseIcon}
    title="No longer in effect"
    message="This warning or watch has expired or was cancelled."
    action={LIST_ACTION}
  />
);

const MISSING_STATES = {
  checking: <StateView title="Checking for warnings" />,
  current: ENDED_STATE,
  unsupported: ENDED_STATE,
  unavailable: <OutageNotice isFullSize />,
};

function AlertDetail({ alert, hasEnded }: { alert: Alert; hasEnded: boolean }) {
  const { units, timeDisplay } = useAppSelector(selectSettings);
  const nowMs = useAppSelector((state) => selectAlertClock(state, alert));
  const credit = useAppSelector((state) => selectAlertCredit(state, alert));
  const hazards = describeAllHazards(alert.hazards, units);
  // A watch is larger than the map above the sheet.
  const isRevealed = alert.kind === 'warning' && alert.polygon.length > 0;
  useRevealBesideSheet(isRevealed ? getOutlineCenter(alert) : undefined, { isOnScreenOnly: true });
  const subtitle = (
    <>
      {alert.archive && `Archive · ${formatTime(alert.firstIssued, timeDisplay, 'date')}\n`}
      {`${alert.office}\n${formatValidPeriod(alert, nowMs, timeDisplay)}\u00A0· `}
      <Text variant="captionStrong" color="textSecondary">
        {hasEnded ? 'Ended' : formatTimeLeft(alert, nowMs).replaceAll(' ', '\u00A0')}
      </Text>
    </>
  );
  return (
    <Sheet isPartial title={alert.title} subtitle={subtitle} leading={<AlertIcon alert={alert} size={48} />}>
      {hasEnded && (
        <Banner
          icon={ClockCounterClockwiseIcon}
          tone="accent"
          title={`This ${alert.kind} ${isExpired(alert, nowMs) ? 'has expired' : 'was ended early'}`}
          message="Another one may cover the area."
          action={LIST_ACTION}
        />
      )}
      {!alert.archive && <OutageNotice country={alert.country} />}
      {hazards.length > 0 && (
        <Card>
          <StatGrid stats={hazards} />
        </Card>
      )}
      {!hasEnded && <AlertFacts alert={alert} />}
      {!hasEnded && <AlertActions alert={alert} />}
      <AlertText alert={alert} />
      <Text variant="caption" color="textSecondary">
        {credit}
      </Text>
    </Sheet>
  );
}

/** Follows the alert's updates, and keeps its last version on screen when it ends. */
export function AlertDetailSheet({ id }: { id: string }) {
  const activeAlert = useAppSelector((state) => selectAlertById(state, id));
  const feedState = useAppSelector(selectFeedState);
  const [lastAlert, setLastAlert] = useState(activeAlert);
  if (activeAlert && activeAlert !== lastAlert) setLastAlert(activeAlert);
  if (!lastAlert) return <Sheet title="Warning">{MISSING_STATES[feedState]}</Sheet>;
  return <AlertDetail alert={lastAlert} hasEnded={!activeAlert} />;
}
