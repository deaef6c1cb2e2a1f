import { StyleSheet } from 'react-native';

import { clampToContourArchive, CONTOUR_ARCHIVE_MS } from '@/core/grids/frames';
import { floorTime, MINUTE_MS } from '@/core/time';
import { selectNow } from '@/state/device';
import { selectArchiveTime, setArchiveTime } from '@/state/grids/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { ChipGroup } from '../../primitives/ChipGroup';
import { DateTimePickers } from '../../primitives/DateTimePickers';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';

const SOURCE_OPTIONS = [
  { value: false, label: 'With the radar' },
  { value: true, label: 'Archive' },
];

export function ArchiveSection() {
  const dispatch = useAppDispatch();
  const timeMs = useAppSelector((state) => selectArchiveTime(state, 'contour'));
  const nowMs = useAppSelector((state) => floorTime(selectNow(state), MINUTE_MS));
  const timeDisplay = useAppSelector(selectTimeDisplay);
  return (
    <Section>
      <ListRow title="When" subtitle="The archive has the last 30 days. A swath ends at the chosen time.">
        <ChipGroup
          label="When"
          options={SOURCE_OPTIONS}
          value={timeMs !== null}
          onChange={(isArchive) => dispatch(setArchiveTime(isArchive ? (timeMs ?? nowMs) : null))}
        />
        {timeMs !== null && (
          <DateTimePickers
            style={styles.pickers}
            value={new Date(timeMs)}
            minimumDate={new Date(nowMs - CONTOUR_ARCHIVE_MS)}
            maximumDate={new Date(nowMs)}
            timeDisplay={timeDisplay}
            onChange={(date) => dispatch(setArchiveTime(clampToContourArchive(date.getTime(), nowMs)))}
          />
        )}
      </ListRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  pickers: { justifyContent: 'center', gap: SPACING.sm },
});
