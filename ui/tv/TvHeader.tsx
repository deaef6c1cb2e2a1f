import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';

import { formatTilt } from '@/core/radar/products';
import { formatSiteTitle } from '@/core/sites/sites';
import { formatAge, formatTime } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import {
  type RadarProblem,
  selectDisplayedScan,
  selectIsDataStale,
  selectIsPastFrame,
  selectProductLabel,
  selectRadarProblem,
  selectTilt,
} from '@/state/radar/selectors';
import type { Scan } from '@/state/radar/slice';
import { selectTimeDisplay } from '@/state/settings';
import type { RadarSite } from '@/state/sites/slice';

import { createTvStyles, useSurfaceStyles } from './tvStyles';
import { TvGlyph, TvText } from './TvText';

const PROBLEM_TEXTS: Record<RadarProblem, string> = {
  offline: 'Offline. Trying again.',
  unavailable: 'Radar service is down. Trying again.',
  noRecentData: 'No recent data. Choose another radar.',
  refused: 'This radar’s provider refused the request.',
  feedOff: 'This feed isn’t carried. Choose another radar.',
  missingProduct: 'This radar doesn’t have this product.',
};

function ScanTime({ scan }: { scan: Scan }) {
  const styles = useStyles();
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const age = useAppSelector((state) => formatAge(scan.scanTime, selectNow(state)));
  const isStale = useAppSelector(selectIsDataStale);
  const isPast = useAppSelector(selectIsPastFrame);
  return (
    <View style={styles.row}>
      <TvText testID="scan-time" variant="heading">
        {formatTime(scan.scanTime, timeDisplay)}
      </TvText>
      {isStale ? (
        <TvGlyph icon={WarningCircleIcon} size={16} color="danger" weight="fill" />
      ) : (
        <TvGlyph icon={CircleIcon} size={10} color={isPast ? 'track' : 'success'} weight="fill" />
      )}
      <TvText color={isStale ? 'danger' : 'textSecondary'}>{isStale ? `Out of date · ${age}` : age}</TvText>
    </View>
  );
}

export function TvHeader({ site }: { site: RadarSite }) {
  const styles = useStyles();
  const { surface } = useSurfaceStyles();
  const scan = useAppSelector(selectDisplayedScan);
  const problem = useAppSelector(selectRadarProblem);
  const productLabel = useAppSelector(selectProductLabel);
  const tilt = useAppSelector(selectTilt);
  return (
    <View testID="tv-header" style={[surface, styles.header]}>
      <TvText variant="title" role="heading">
        {formatSiteTitle(site)}
      </TvText>
      <TvText color="accent">{tilt === null ? productLabel : `${productLabel} · ${formatTilt(tilt)}`}</TvText>
      {scan && <ScanTime scan={scan} />}
      {!scan && !problem && <TvText color="textSecondary">Loading radar…</TvText>}
      {problem && (
        <View style={styles.row}>
          <TvGlyph icon={CloudSlashIcon} color="caution" weight="bold" />
          <TvText color="caution">{PROBLEM_TEXTS[problem]}</TvText>
        </View>
      )}
    </View>
  );
}

const useStyles = createTvStyles((_colors, scale) => ({
  header: {
    flexShrink: 1,
    minWidth: scale(270),
    gap: scale(3),
    paddingHorizontal: scale(18),
    paddingVertical: scale(12),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: scale(8) },
}));
