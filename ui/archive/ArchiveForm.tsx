import { router } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeRefusal, findRefusalCode } from '@/core/archive/refusals';
import { DEFAULT_WINDOW_DURATION_MS, getDurationMs } from '@/core/archive/window';
import { formatSiteTitle } from '@/core/sites/sites';
import {
  DAY_MS,
  floorTime,
  formatDuration,
  formatTime,
  HOUR_MS,
  MINUTE_MS,
  type TimeDisplay,
} from '@/core/time';
import { openArchive } from '@/state/archive/actions';
import { selectArchiveWindow, setDraftSite } from '@/state/archive/slice';
import { selectNow } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectProductCode } from '@/state/radar/selectors';
import { selectTimeDisplay } from '@/state/settings';
import { selectSite, selectSites } from '@/state/sites/slice';
import type { RootState } from '@/state/store';
import { SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { ChipGroup } from '../primitives/ChipGroup';
import { ChoiceRow } from '../primitives/ChoiceRow';
import { DateTimePickers } from '../primitives/DateTimePickers';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { returnToMap } from '../primitives/Sheet';

const DURATION_OPTIONS = [1, 2, 4].map((hourCount) => ({
  value: hourCount * HOUR_MS,
  label: formatDuration(hourCount * HOUR_MS),
}));
const ZONE_OPTIONS = [
  { value: 'local', label: 'Local time' },
  { value: 'utc', label: 'UTC' },
] as const;

const selectDraftSite = (state: RootState) =>
  selectSites(state).find(({ id }) => id === state.archive.draftSiteId) ?? selectSite(state);

function TimeRow({ timeMs, onChange }: { timeMs: number; onChange: (timeMs: number) => void }) {
  const [zone, setZone] = useState<TimeDisplay>(useAppSelector(selectTimeDisplay));
  const subtitle = `Same as ${formatTime(timeMs, zone === 'utc' ? 'local' : 'utc', 'full')}`;
  return (
    <ListRow title="Date and time" subtitle={subtitle} icon={CalendarBlankIcon}>
      <DateTimePickers
        value={new Date(timeMs)}
        timeDisplay={zone}
        onChange={(date) => onChange(date.getTime())}
      />
      <ChipGroup label="Time zone" options={ZONE_OPTIONS} value={zone} onChange={setZone} />
    </ListRow>
  );
}

/** Starts from the open window, or from this time yesterday. */
export function ArchiveForm() {
  const dispatch = useAppDispatch();
  const window = useAppSelector(selectArchiveWindow);
  const nowMs = useAppSelector(selectNow);
  const site = useAppSelector(selectDraftSite);
  const productCode = useAppSelector(selectProductCode);
  const [timeMs, setTimeMs] = useState(floorTime(window?.timeMs ?? nowMs - DAY_MS, MINUTE_MS));
  const [durationMs, setDurationMs] = useState(window ? getDurationMs(window) : DEFAULT_WINDOW_DURATION_MS);
  useEffect(() => () => void dispatch(setDraftSite(null)), [dispatch]);
  const refusalCode = site && findRefusalCode(site, timeMs, nowMs);

  function loadScans() {
    if (site) dispatch(openArchive(site, timeMs, durationMs));
    returnToMap();
  }

  return (
    <View style={styles.form}>
      <Section title="Replay a day">
        <TimeRow timeMs={timeMs} onChange={setTimeMs} />
        <ListRow
          title={site ? formatSiteTitle(site) : 'Choose a radar'}
          subtitle="Radar"
          icon={BroadcastIcon}
          onPress={() => router.push({ pathname: '/archive/sites', params: { time: timeMs } })}
        />
        <ChoiceRow
          label="Loop length"
          subtitle="Around that time, up to 50 frames"
          icon={HourglassIcon}
          options={DURATION_OPTIONS}
          value={durationMs}
          onChange={setDurationMs}
        />
      </Section>
      {refusalCode && <Banner icon={CalendarXIcon} {...describeRefusal(refusalCode, site, productCode)} />}
      <Button label="Load scans" disabled={!site || refusalCode !== null} onPress={loadScans} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
