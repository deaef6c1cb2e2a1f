import { ArrowCircleDownIcon } from 'phosphor-react-native/src/icons/ArrowCircleDown';
import { ArrowCircleUpIcon } from 'phosphor-react-native/src/icons/ArrowCircleUp';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';

import { getArrivalTimeMs } from '@/core/alerts/arrival';
import { describeUpdate } from '@/core/alerts/changes';
import type { Alert } from '@/state/alerts/types';
import { formatDuration, formatTime, MINUTE_MS } from '@/core/time';
import { selectAlertsOverUser } from '@/state/alerts/selectors';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectUserPosition } from '@/state/location/slice';
import { selectSettings, selectTimeDisplay } from '@/state/settings';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { useAlertTime } from './useAlertTime';

const UPDATE_ICONS = {
  Upgraded: ArrowCircleUpIcon,
  Downgraded: ArrowCircleDownIcon,
  Updated: ArrowsClockwiseIcon,
};

function UserPositionRow({ alert }: { alert: Alert }) {
  const position = useAppSelector(selectUserPosition);
  const nowMs = useAppSelector(selectNow);
  const display = useAppSelector(selectTimeDisplay);
  const arrivalMs = position && alert.hazards.motion && getArrivalTimeMs(alert.hazards.motion, position);
  if (!arrivalMs || arrivalMs < nowMs || arrivalMs > Date.parse(alert.expires)) {
    return <ListRow icon={NavigationArrowIcon} title={`You are inside this ${alert.kind}`} />;
  }
  const delay = arrivalMs - nowMs < MINUTE_MS ? 'under 1 min' : formatDuration(arrivalMs - nowMs);
  return (
    <ListRow
      icon={NavigationArrowIcon}
      title="You are in the path"
      subtitle={`Storm arrives about ${formatTime(arrivalMs, display, 'clock')}, in ${delay}. Hazards can come sooner.`}
    />
  );
}

/** What the alert means for the user's position, what its last update changed, and any gap in its outline. */
export function AlertFacts({ alert }: { alert: Alert }) {
  const { units, timeDisplay } = useAppSelector(selectSettings);
  const isOverUser = useAppSelector((state) => selectAlertsOverUser(state).includes(alert));
  const issuedText = useAlertTime(alert.issued);
  const update = describeUpdate(alert, units, timeDisplay);
  if (!isOverUser && !update && alert.isPolygonComplete) return null;
  return (
    <Section>
      {isOverUser && <UserPositionRow alert={alert} />}
      {update && (
        <ListRow
          icon={UPDATE_ICONS[update.verb]}
          title={`${update.verb} at ${issuedText}`}
          subtitle={update.changes.join('\n')}
        />
      )}
      {!alert.isPolygonComplete && (
        <ListRow
          icon={MapTrifoldIcon}
          title={
            alert.polygon.length > 0 ? 'The outline may be incomplete' : 'The outline isn’t available yet'
          }
          subtitle="Check the list of areas below."
        />
      )}
    </Section>
  );
}
