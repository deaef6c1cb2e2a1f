import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';

import { formatCount } from '@/core/units';
import { selectFeedState } from '@/state/alerts/selectors';
import type { Alert } from '@/state/alerts/types';
import { useAppSelector } from '@/state/hooks';
import { selectTvWarningNotice, selectTvWarnings } from '@/state/tv/warnings';

import { AlertIcon } from '../alerts/AlertIcon';
import { useAlertTime } from '../alerts/useAlertTime';
import { createTvStyles, useSurfaceStyles, useTvScale, WARNING_PANEL_WIDTH } from './tvStyles';
import { TvGlyph, TvText } from './TvText';

const MAX_ROW_COUNT = 3;

function WarningRow({ alert }: { alert: Alert }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AlertIcon alert={alert} size={38 * useTvScale()} />
      <View style={styles.texts}>
        <TvText variant="heading" numberOfLines={2}>
          {alert.title}
        </TvText>
        <TvText>Until {useAlertTime(alert.expires)}</TvText>
        <TvText variant="caption" color="textSecondary">
          {alert.areaNames || alert.office}
        </TvText>
      </View>
    </View>
  );
}

/** The most severe warnings in the radar's range. It stays when the toolbar hides. */
export function TvWarningPanel() {
  const styles = useStyles();
  const { surface } = useSurfaceStyles();
  const warnings = useAppSelector(selectTvWarnings);
  const notice = useAppSelector(selectTvWarningNotice);
  const isCurrent = useAppSelector(selectFeedState) === 'current';
  const shownWarnings = warnings.slice(0, notice ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT);
  const omittedCount = warnings.length - shownWarnings.length;
  return (
    <View testID="tv-warnings" style={[surface, styles.panel]}>
      {notice && (
        <View style={styles.row}>
          <TvGlyph
            icon={isCurrent ? CheckCircleIcon : WarningIcon}
            size={24}
            color={isCurrent ? 'success' : 'caution'}
            weight="fill"
          />
          <TvText
            variant="heading"
            numberOfLines={3}
            color={isCurrent ? 'text' : 'caution'}
            style={styles.texts}
          >
            {notice}
          </TvText>
        </View>
      )}
      {shownWarnings.map((alert) => (
        <WarningRow key={alert.id} alert={alert} />
      ))}
      {omittedCount > 0 && (
        <TvText color="textSecondary" style={styles.omitted}>
          {formatCount(omittedCount, 'more warning')}
        </TvText>
      )}
    </View>
  );
}

const useStyles = createTvStyles((_colors, scale) => ({
  panel: { width: scale(WARNING_PANEL_WIDTH), gap: scale(10), padding: scale(14) },
  row: { flexDirection: 'row', alignItems: 'center', gap: scale(12) },
  texts: { flex: 1 },
  omitted: { marginLeft: scale(50) },
}));
