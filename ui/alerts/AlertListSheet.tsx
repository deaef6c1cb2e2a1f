import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { type ReactNode, useState } from 'react';

import type { Alert } from '@/state/alerts/types';
import { formatAge } from '@/core/time';
import {
  isWarning,
  selectActiveAlerts,
  selectAlertsOverUser,
  selectConfirmedTime,
  selectFeedState,
  selectNearbyAlerts,
} from '@/state/alerts/selectors';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';

import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';
import { Text } from '../primitives/Text';
import { AlertRow } from './AlertRow';
import { OutageNotice } from './OutageNotice';

const PAGE_ROW_COUNT = 20;

function selectSubtitle(state: RootState): string | undefined {
  const confirmedMs = selectConfirmedTime(state);
  if (selectFeedState(state) === 'checking') return 'Checking for updates…';
  return confirmedMs === null ? undefined : `Updated ${formatAge(confirmedMs, selectNow(state))}`;
}

function AlertSection({ title, alerts, children }: { title: string; alerts: Alert[]; children?: ReactNode }) {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const alertsOverUser = useAppSelector(selectAlertsOverUser);
  if (alerts.length === 0 && !children) return null;
  const warningsOverUser = alertsOverUser.filter((alert) => isWarning(alert) && alerts.includes(alert));
  const ordered = [...new Set([...warningsOverUser, ...alerts])];
  return (
    <Section title={title}>
      {children}
      {ordered.slice(0, rowCount).map((alert) => (
        <AlertRow key={alert.id} alert={alert} isOverUser={alertsOverUser.includes(alert)} />
      ))}
      {alerts.length > rowCount && (
        <ListRow
          title="Show more"
          subtitle={`${alerts.length - rowCount} not shown`}
          accessory={<Glyph icon={CaretDownIcon} size={16} color="textSecondary" />}
          onPress={() => setRowCount(rowCount + 2 * PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}

function AlertSections({ alerts }: { alerts: Alert[] }) {
  const site = useAppSelector(selectSite);
  const nearby = useAppSelector(selectNearbyAlerts);
  const isCurrent = useAppSelector(selectFeedState) === 'current';
  const others = alerts.filter((alert) => !nearby.includes(alert));
  const unlocated = others.filter((alert) => !alert.isPolygonComplete);
  const hasNoWarning = isCurrent && ![...nearby, ...unlocated].some(isWarning);
  return (
    <>
      <OutageNotice />
      <AlertSection title={site ? `Near ${site.id} · ${site.name}` : 'United States'} alerts={nearby}>
        {hasNoWarning && (
          <ListRow icon={ShieldCheckIcon} title="No warnings" subtitle="None within this radar’s range" />
        )}
      </AlertSection>
      <AlertSection title="Area not on the map yet" alerts={unlocated} />
      <AlertSection title="Elsewhere" alerts={others.filter((alert) => alert.isPolygonComplete)} />
      <Text variant="caption" color="textSecondary">
        Warnings are listed nationwide, and watches around the selected radar.
      </Text>
    </>
  );
}

const EMPTY_STATES = {
  checking: <StateView title="Checking for warnings" />,
  current: (
    <StateView
      icon={ShieldCheckIcon}
      title="No warnings"
      message="No severe weather warning is in effect in the United States. Couplet keeps checking while it is open."
    />
  ),
  unavailable: <OutageNotice isFullSize />,
};

export function AlertListSheet() {
  const alerts = useAppSelector(selectActiveAlerts);
  const feedState = useAppSelector(selectFeedState);
  return (
    <Sheet title="Warnings and watches" subtitle={useAppSelector(selectSubtitle)}>
      {alerts.length > 0 ? <AlertSections alerts={alerts} /> : EMPTY_STATES[feedState]}
    </Sheet>
  );
}
