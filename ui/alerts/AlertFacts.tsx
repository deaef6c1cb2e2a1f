import { ArrowCircleDownIcon } from 'phosphor-react-native/src/icons/ArrowCircleDown';
import { ArrowCircleUpIcon } from 'phosphor-react-native/src/icons/ArrowCircleUp';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { describeApproach, describeLocationImpact, estimateWarningApproach } from '@/core/alerts/arrival';
import { describeUpdate } from '@/core/alerts/changes';
import { formatAlertTime } from '@/core/alerts/times';
import type { Alert } from '@/state/alerts/types';
import { selectAlertClock, selectAlertsOverUser } from '@/state/alerts/selectors';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectUserPosition } from '@/state/location/slice';
import { selectSavedLocations } from '@/state/savedLocations/slice';
import { selectSettings } from '@/state/settings';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';

const ESTIMATE_NOTE = 'Arrival times are estimates from the warning’s motion.';

const UPDATE_ICONS = {
  Upgraded: ArrowCircleUpIcon,
  Downgraded: ArrowCircleDownIcon,
  Updated: ArrowsClockwiseIcon,
};

function useApproachText({ hazards: { motion }, archive }: Alert): string | null {
  const position = useAppSelector(selectUserPosition);
  const nowMs = useAppSelector(selectNow);
  const { units, timeDisplay } = useAppSelector(selectSettings);
  const approach = position && motion && !archive ? estimateWarningApproach(motion, position) : null;
  return approach && describeApproach(approach, { nowMs, units, timeDisplay });
}

function useLocationImpacts(alert: Alert) {
  const locations = useAppSelector(selectSavedLocations);
  const nowMs = useAppSelector(selectNow);
  const { units, timeDisplay } = useAppSelector(selectSettings);
  if (alert.archive) return [];
  return locations.flatMap((location) => {
    const impact = describeLocationImpact(alert, location, { nowMs, units, timeDisplay });
    return impact ? { id: location.id, ...impact } : [];
  });
}

/** What the alert means for the user's places, what its last update changed, and any gap in its data. */
export function AlertFacts({ alert }: { alert: Alert }) {
  const { units, timeDisplay } = useAppSelector(selectSettings);
  const isOverUser = useAppSelector((state) => selectAlertsOverUser(state).includes(alert));
  const clockMs = useAppSelector((state) => selectAlertClock(state, alert));
  const issuedText = formatAlertTime(alert.issued, clockMs, timeDisplay);
  const update = describeUpdate(alert, units, timeDisplay);
  const approachText = useApproachText(alert);
  const positionTitle = isOverUser ? `You are inside this ${alert.kind}` : approachText;
  const impacts = useLocationImpacts(alert);
  const hasEstimate = approachText !== null || impacts.some(({ estimate }) => estimate);
  const areTagsMissing = alert.archive?.areTagsMissing;
  const isComplete = alert.isPolygonComplete && !areTagsMissing;
  if (!positionTitle && impacts.length === 0 && !update && isComplete) return null;
  return (
    <Section footer={hasEstimate ? ESTIMATE_NOTE : undefined}>
      {positionTitle && (
        <ListRow
          icon={NavigationArrowIcon}
          title={positionTitle}
          subtitle={(isOverUser && approachText) || undefined}
        />
      )}
      {impacts.map(({ id, title, estimate }) => (
        <ListRow key={id} icon={MapPinIcon} title={title} subtitle={estimate ?? undefined} />
      ))}
      {update && (
        <ListRow
          icon={UPDATE_ICONS[update.verb]}
          title={`${update.verb} at ${issuedText}`}
          subtitle={update.changes.join('\n')}
        />
      )}
      {areTagsMissing && (
        <ListRow
          icon={WarningIcon}
          title="The threat level didn’t load"
          subtitle="It may have been higher than shown. Check the text below."
        />
      )}
      {!alert.isPolygonComplete && (
        <ListRow
          icon={MapTrifoldIcon}
          title={alert.polygon.length > 0 ? 'The outline may be incomplete' : 'No outline is available'}
          subtitle="Check the list of areas below."
        />
      )}
    </Section>
  );
}
