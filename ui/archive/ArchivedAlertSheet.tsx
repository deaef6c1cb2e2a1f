import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';

import { formatTime } from '@/core/time';
import { selectAlertsOverUser, selectNearbyAlerts, selectUnlocatedAlerts } from '@/state/alerts/selectors';
import { selectHistoryNotice, selectHistoryProblem } from '@/state/archive/alerts';
import { useAppSelector } from '@/state/hooks';
import { selectMapClock } from '@/state/radar/frameTime';
import { selectTimeDisplay } from '@/state/settings';

import { AlertRow } from '../alerts/AlertRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';

function EmptyList() {
  const problem = useAppSelector(selectHistoryProblem);
  const title = useAppSelector(selectHistoryNotice) ?? 'No warnings on record';
  if (problem === 'loading') return <StateView title={title} />;
  if (problem === 'failed') {
    return (
      <StateView
        icon={CloudSlashIcon}
        title={title}
        message="Couplet keeps trying while the archive is open."
      />
    );
  }
  const message = problem
    ? 'Warnings may have been in effect.'
    : 'None was in effect around this radar at this time.';
  return <StateView icon={ClockCounterClockwiseIcon} title={title} message={message} />;
}

/** The alerts of the displayed archive frame, under today's alerts over the user. */
export function ArchivedAlertSheet() {
  const time = useAppSelector((state) => formatTime(selectMapClock(state), selectTimeDisplay(state), 'full'));
  const alertsOverUser = useAppSelector(selectAlertsOverUser);
  const alerts = [...useAppSelector(selectNearbyAlerts), ...useAppSelector(selectUnlocatedAlerts)];
  return (
    <Sheet title="Warnings and watches" subtitle={`Archive · ${time}`}>
      {alertsOverUser.length > 0 && (
        <Section title="Today, at your location">
          {alertsOverUser.map((alert) => (
            <AlertRow key={alert.id} alert={alert} isOverUser />
          ))}
        </Section>
      )}
      {alerts.length === 0 ? (
        <EmptyList />
      ) : (
        <Section title="In effect at this frame’s time">
          {alerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} isOverUser={false} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
