import { View } from 'react-native';

import { getScanTimeMs } from '@/core/radar/loop';
import { getTimelineSegments } from '@/core/radar/timeline';
import { formatTime } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import { selectFrameTimes } from '@/state/radar/frameTime';
import { selectDisplayedScan, selectLoadedScans } from '@/state/radar/selectors';
import { selectFrameCount, selectTimeDisplay } from '@/state/settings';

import { createTvStyles } from './tvStyles';
import { TvText } from './TvText';

/** One segment for each frame, placed by its time, so that a gap shows. */
export function TvTimeline() {
  const styles = useStyles();
  const timesMs = useAppSelector(selectFrameTimes);
  const segments = getTimelineSegments(timesMs, useAppSelector(selectFrameCount));
  const loadedTimesMs = useAppSelector(selectLoadedScans).map(getScanTimeMs);
  const displayedScan = useAppSelector(selectDisplayedScan);
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const formatClock = (timeMs?: number) =>
    timeMs === undefined ? '' : formatTime(timeMs, timeDisplay, 'clock');
  return (
    <View style={styles.timeline}>
      <View style={[styles.track, segments.length === 0 && styles.emptyTrack]}>
        {segments.map(({ timeMs, start, end }) => (
          <View
            key={timeMs}
            style={[
              styles.segment,
              loadedTimesMs.includes(timeMs) && styles.loaded,
              displayedScan && getScanTimeMs(displayedScan) === timeMs && styles.displayed,
              { left: `${100 * start}%`, width: `${88 * (end - start)}%` },
            ]}
          />
        ))}
      </View>
      <View style={styles.times}>
        <TvText variant="caption" color="textSecondary">
          {formatClock(timesMs[0]) || 'No frames yet'}
        </TvText>
        <TvText variant="caption" color="textSecondary">
          {formatClock(timesMs.at(-1))}
        </TvText>
      </View>
    </View>
  );
}

const useStyles = createTvStyles((colors, scale) => ({
  timeline: { flex: 1, gap: scale(3) },
  track: { height: scale(8), borderRadius: scale(4) },
  emptyTrack: { backgroundColor: colors.divider },
  segment: { position: 'absolute', height: '100%', borderRadius: scale(4), backgroundColor: colors.divider },
  loaded: { backgroundColor: '#3B86B3' },
  displayed: { backgroundColor: colors.text },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
}));
