import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestScan, getScanTimeMs } from '@/core/radar/loop';
import { findNearestSegment, getTimelineSegments } from '@/core/radar/timeline';
import { formatTime } from '@/core/time';
import { selectArchiveSpan } from '@/state/archive/selectors';
import { useAppSelector, useAppStore } from '@/state/hooks';
import { selectFrameTimes } from '@/state/radar/frameTime';
import { seekToScan } from '@/state/radar/playback';
import { selectDisplayedScan, selectLoadedScans } from '@/state/radar/selectors';
import type { Scan } from '@/state/radar/slice';
import { selectFrameCount, selectTimeDisplay } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

const THUMB_WIDTH = 18;
const SEGMENT_HEIGHT = 8;
/** The share of a segment that separates it from the next one. */
const SEGMENT_SPACING = 0.14;
const MAX_SPACING_PT = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const toPercentage = (fraction: number): DimensionValue => `${100 * fraction}%`;

/** One segment for each frame, placed by its time. A frame that has yet to load is hollow. */
export function FrameSlider() {
  const styles = useStyles();
  const store = useAppStore();
  const [width, setWidth] = useState(1);
  const segments = getTimelineSegments(
    useAppSelector(selectFrameTimes),
    useAppSelector(selectFrameCount),
    useAppSelector(selectArchiveSpan),
  );
  const loadedScans = useAppSelector(selectLoadedScans);
  const displayedScan = useAppSelector(selectDisplayedScan);
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const loadedTimesMs = loadedScans.map(getScanTimeMs);
  const displayedIndex = loadedScans.findIndex((scan) => scan === displayedScan);
  const thumb = segments.find((segment) => segment.timeMs === loadedTimesMs[displayedIndex]);

  const seek = (scan: Scan | undefined) => {
    if (!scan) return;
    if (scan !== selectDisplayedScan(store.getState())) void selectionAsync();
    store.dispatch(seekToScan(scan));
  };
  const seekToPoint = ({ x }: { x: number }) => {
    const segment = findNearestSegment(segments, x / width);
    seek(segment && findNearestScan(loadedScans, segment.timeMs));
  };
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekToPoint).onUpdate(seekToPoint);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Radar frame"
        aria-valuemin={0}
        aria-valuemax={loadedScans.length}
        aria-valuenow={displayedIndex + 1}
        aria-valuetext={displayedScan ? formatTime(displayedScan.scanTime, timeDisplay) : 'No frames'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seek(loadedScans[displayedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track} />
        {segments.map(({ timeMs, start, end }) => (
          <View
            key={timeMs}
            style={[
              styles.segment,
              loadedTimesMs.includes(timeMs) ? styles.loaded : styles.loading,
              {
                left: toPercentage(start),
                width: toPercentage(
                  end - start - Math.min((end - start) * SEGMENT_SPACING, MAX_SPACING_PT / width),
                ),
              },
            ]}
          />
        ))}
        {thumb && <View style={[styles.thumb, { left: toPercentage((thumb.start + thumb.end) / 2) }]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 2, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  segment: { position: 'absolute', height: SEGMENT_HEIGHT, borderRadius: RADIUS.pill },
  loaded: { backgroundColor: '#3B86B3' },
  loading: {
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.floating,
    opacity: 0.7,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 24,
    marginLeft: -THUMB_WIDTH / 2 - 1,
    borderRadius: 6,
    backgroundColor: colors.text,
  },
}));
