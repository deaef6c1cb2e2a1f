import type { Icon } from 'phosphor-react-native';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
  type CarRadarStatus,
  selectCarFeedNotice,
  selectCarLocationNotice,
  selectCarRadarStatus,
} from '@/state/car/status';
import { useAppSelector } from '@/state/hooks';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';

function StatusChip({ icon, title, detail, tone }: CarRadarStatus & { icon: Icon }) {
  const styles = useStyles();
  const isCurrent = tone === 'success';
  return (
    <View style={styles.chip}>
      <Glyph icon={icon} size={isCurrent ? 9 : 15} color={tone} weight="fill" />
      <Text variant="label" allowFontScaling={false}>
        {title}
      </Text>
      {detail !== '' && (
        <Text variant="label" color={isCurrent ? 'textSecondary' : tone} allowFontScaling={false}>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** The scan time, and whatever makes the map less than current. */
export function CarStatusChips() {
  const styles = useStyles();
  const radar = useAppSelector(selectCarRadarStatus, shallowEqual);
  const feedNotice = useAppSelector(selectCarFeedNotice);
  const locationNotice = useAppSelector(selectCarLocationNotice);
  return (
    <View testID="car-status" style={styles.chips}>
      <StatusChip icon={radar.tone === 'success' ? CircleIcon : WarningCircleIcon} {...radar} />
      {feedNotice && <StatusChip icon={WarningCircleIcon} title={feedNotice} detail="" tone="caution" />}
      {locationNotice && <StatusChip icon={GpsSlashIcon} title={locationNotice} detail="" tone="caution" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.floating,
  },
}));
