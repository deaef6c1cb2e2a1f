import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { type ReactNode, useState } from 'react';

import { getCountryAdjective } from '@/core/alerts/countries';
import { UNSUPPORTED_TEXT } from '@/core/alerts/status';
import { getCountryName } from '@/core/sites/regionNames';
import type { Alert, AlertList } from '@/state/alerts/types';
import { formatAge } from '@/core/time';
import {
  isWarning,
  selectActiveAlerts,
  selectAlertsOverUser,
  selectConfirmedTime,
  selectFeeds,
  selectFeedState,
  selectLocalCountries,
  selectNearbyAlerts,
  selectUnlocatedAlerts,
} from '@/state/alerts/selectors';
import { selectIsArchive } from '@/state/archive/slice';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';

import { ArchivedAlertSheet } from '../archive/ArchivedAlertSheet';
import { Banner } from '../primitives/Banner';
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

const UNSUPPORTED_MESSAGE = 'Check the national weather service for warnings around this radar.';

function describeCoverage(feeds: AlertList['feeds']): string {
  const names = feeds.filter((feed) => feed.isEnabled).map((feed) => getCountryName(feed.country));
  const disabledNotices = feeds
    .filter((feed) => !feed.isEnabled)
    .map((feed) => `${getCountryAdjective(feed.country)} warnings are unavailable.`);
  return [`Countries covered: ${names.join(', ')}.`, ...disabledNotices].join(' ');
}

function AlertSections({ alerts }: { alerts: Alert[] }) {
  const site = useAppSelector(selectSite);
  const nearby = useAppSelector(selectNearbyAlerts);
  const unlocated = useAppSelector(selectUnlocatedAlerts);
  const localCountries = useAppSelector(selectLocalCountries);
  const feeds = useAppSelector(selectFeeds);
  const feedState = useAppSelector(selectFeedState);
  const local = [...nearby, ...unlocated];
  const others = alerts.filter((alert) => !local.includes(alert));
  const countries = [...new Set([...localCountries, ...others.map((alert) => alert.country)])];
  return (
    <>
      <OutageNotice />
      {feedState === 'unsupported' && (
        <Banner icon={InfoIcon} tone="accent" title={UNSUPPORTED_TEXT} message={UNSUPPORTED_MESSAGE} />
      )}
      <AlertSection title={site ? `Near ${site.id} · ${site.name}` : 'All areas'} alerts={nearby}>
        {feedState === 'current' && !local.some(isWarning) && (
          <ListRow icon={ShieldCheckIcon} title="No warnings" subtitle="None within this radar’s range" />
        )}
      </AlertSection>
      <AlertSection title="Area not on the map" alerts={unlocated} />
      {countries.map((country) => (
        <AlertSection
          key={country}
          title={`Elsewhere · ${getCountryName(country)}`}
          alerts={others.filter((alert) => alert.country === country)}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        Warnings are listed nationwide, and watches around the selected radar. {describeCoverage(feeds)}
      </Text>
    </>
  );
}

function EmptyList() {
  const feeds = useAppSelector(selectFeeds);
  const feedState = useAppSelector(selectFeedState);
  if (feedState === 'checking') return <StateView title="Checking for warnings" />;
  if (feedState === 'unavailable') return <OutageNotice isFullSize />;
  if (feedState === 'unsupported') {
    const message = `${UNSUPPORTED_MESSAGE} ${describeCoverage(feeds)}`;
    return <StateView icon={InfoIcon} title={UNSUPPORTED_TEXT} message={message} />;
  }
  return (
    <StateView
      icon={ShieldCheckIcon}
      title="No warnings"
      message="No severe weather warning is in effect around this radar. Couplet keeps checking while it is open."
    />
  );
}

function CurrentAlertSheet() {
  const alerts = useAppSelector(selectActiveAlerts);
  return (
    <Sheet title="Warnings and watches" subtitle={useAppSelector(selectSubtitle)}>
      {alerts.length > 0 ? <AlertSections alerts={alerts} /> : <EmptyList />}
    </Sheet>
  );
}

export function AlertListSheet() {
  return useAppSelector(selectIsArchive) ? <ArchivedAlertSheet /> : <CurrentAlertSheet />;
}
