import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { getProfileLevels } from '@/core/radar/profile';
import type { PolarPosition } from '@/core/radar/sampling';
import { useAppSelector } from '@/state/hooks';
import { radarApi } from '@/state/radar/api';
import { selectFrameParams } from '@/state/radar/productList';
import type { Scan } from '@/state/radar/slice';
import type { RadarSite } from '@/state/sites/slice';
import { useColors } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Chip } from '../primitives/Chip';
import { Text } from '../primitives/Text';
import { ProfileChart } from './ProfileChart';
import { ProfileTable } from './ProfileTable';
import { useGateSamplers } from './useGateSamplers';

interface VerticalProfileProps {
  site: RadarSite;
  scan: Scan;
  position: PolarPosition;
}

function ProfileNotice({ text, isBusy, onRetry }: { text: string; isBusy?: boolean; onRetry?: () => void }) {
  const colors = useColors();
  return (
    <View style={styles.notice}>
      {isBusy && <ActivityIndicator color={colors.accent} />}
      <Text variant="caption" color="textSecondary" style={styles.noticeText}>
        {text}
      </Text>
      {onRetry && <Chip label="Retry" onPress={onRetry} />}
    </View>
  );
}

function ProfileLevels(props: VerticalProfileProps & { sweeps: Scan[]; onRetry: () => void }) {
  const { site, scan, position, sweeps, onRetry } = props;
  const samplers = useGateSamplers(sweeps);
  const samples = sweeps.map(({ tilt, dataPath }) => {
    const sampleGate = samplers[dataPath];
    return { tilt, reading: typeof sampleGate === 'function' ? sampleGate(position) : undefined };
  });
  const levels = getProfileLevels(samples, position.groundRangeM, site.elevationM ?? 0);
  const heightReference = site.elevationM === null ? 'the antenna' : 'sea level';
  const settledCount = sweeps.filter(({ dataPath }) => samplers[dataPath]).length;
  const failedCount = sweeps.filter(({ dataPath }) => samplers[dataPath] === 'failed').length;
  if (levels.length === 0) return <ProfileNotice text="No tilt reaches this point." />;
  return (
    <>
      <View testID="vertical-profile" style={styles.columns}>
        <ProfileChart heightReference={heightReference} levels={levels} productCode={scan.productCode} />
        <ProfileTable
          heightReference={heightReference}
          levels={levels}
          productCode={scan.productCode}
          selectedTilt={scan.tilt}
        />
      </View>
      {settledCount < sweeps.length ? (
        <ProfileNotice isBusy text={`Loading tilt ${settledCount + 1} of ${sweeps.length}…`} />
      ) : (
        failedCount > 0 && (
          <ProfileNotice text={`${failedCount} of ${sweeps.length} tilts didn’t load.`} onRetry={onRetry} />
        )
      )}
    </>
  );
}

/** The displayed product at every tilt above `position`. Whole sweeps are downloaded, so no position is sent. */
export function VerticalProfile(props: VerticalProfileProps) {
  const [attemptCount, setAttemptCount] = useState(0);
  const params = useAppSelector((state) => selectFrameParams(state, props.scan), shallowEqual);
  const query = radarApi.useGetProfileQuery(params);
  if (query.currentData) {
    const retryLoading = () => setAttemptCount(attemptCount + 1);
    return <ProfileLevels key={attemptCount} {...props} sweeps={query.currentData} onRetry={retryLoading} />;
  }
  return query.isFetching ? (
    <ProfileNotice isBusy text="Loading the tilts…" />
  ) : (
    <ProfileNotice text="The other tilts are unavailable right now." onRetry={() => void query.refetch()} />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  notice: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noticeText: { flex: 1 },
});
