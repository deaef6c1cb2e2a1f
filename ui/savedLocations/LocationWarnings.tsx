import { StyleSheet, View } from 'react-native';

import type { SavedLocation } from '@/core/savedLocations/locations';
import type { Alert } from '@/state/alerts/types';
import { useAppSelector } from '@/state/hooks';
import {
  selectFeedNoticeAt,
  selectHasUnmappedWarnings,
  selectWarningsAt,
} from '@/state/savedLocations/selectors';
import { SPACING } from '@/theme/tokens';

import { AlertIcon } from '../alerts/AlertIcon';
import { useAlertTime } from '../alerts/useAlertTime';
import { Text } from '../primitives/Text';

function WarningLine({ warning }: { warning: Alert }) {
  const endText = useAlertTime(warning.expires);
  return (
    <View style={styles.line}>
      <AlertIcon alert={warning} size={28} />
      <View style={styles.text}>
        <Text variant="captionStrong">{warning.title}</Text>
        <Text variant="caption" color="textSecondary">
          Until {endText}
        </Text>
      </View>
    </View>
  );
}

/** The warnings over a location. It reports that there are none only while the feed is current. */
export function LocationWarnings({ location }: { location: SavedLocation }) {
  const warnings = useAppSelector((state) => selectWarningsAt(state, location));
  const notice = useAppSelector((state) => selectFeedNoticeAt(state, location));
  const hasUnmapped = useAppSelector((state) => selectHasUnmappedWarnings(state, location));
  return (
    <>
      {warnings.map((warning) => (
        <WarningLine key={warning.id} warning={warning} />
      ))}
      {notice && (
        <Text variant="captionStrong" color="caution" style={warnings.length > 0 && styles.spacedNotice}>
          {notice}
        </Text>
      )}
      {!notice && warnings.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {hasUnmapped ? 'No mapped warnings' : 'No warnings'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs + 2 },
  text: { flex: 1 },
  spacedNotice: { marginTop: SPACING.xs + 2 },
});
