import { type Href, router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import {
  selectIsDataSaverOn,
  selectIsStormRelative,
  selectWeakEchoThreshold,
} from '@/state/radarOptions/selectors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { FloatingSurface } from '../primitives/FloatingSurface';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useMotionText } from './useMotionText';

interface OptionChipProps {
  icon: Icon;
  title: string;
  detail: string;
  href: Href;
  isCaution?: boolean;
}

function OptionChip({ icon, title, detail, href, isCaution }: OptionChipProps) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Touchable onPress={() => router.push(href)}>
      <FloatingSurface style={styles.chip}>
        <Glyph icon={icon} size={18} color={isCaution ? 'caution' : 'accent'} />
        <View style={styles.text}>
          <Text variant="captionStrong" {...textProps}>
            {title}
          </Text>
          <Text variant="caption" color={isCaution ? 'caution' : 'textSecondary'} {...textProps}>
            {detail}
          </Text>
        </View>
      </FloatingSurface>
    </Touchable>
  );
}

function StormMotionChip() {
  const { isKnown, ...text } = useMotionText();
  return <OptionChip icon={NavigationArrowIcon} href="/products/motion" isCaution={!isKnown} {...text} />;
}

/** Names each option that alters the radar image. */
export function RadarOptionChips() {
  const isStormRelative = useAppSelector(selectIsStormRelative);
  const thresholdDbz = useAppSelector(selectWeakEchoThreshold);
  const isDataSaverOn = useAppSelector(selectIsDataSaverOn);
  return (
    <>
      {isStormRelative && <StormMotionChip />}
      {thresholdDbz !== null && (
        <OptionChip
          icon={FunnelIcon}
          title="Filter on"
          detail={`${thresholdDbz} dBZ and up`}
          href="/products/filter"
        />
      )}
      {isDataSaverOn && (
        <OptionChip icon={LeafIcon} title="Data saver" detail="Less detail" href="/settings" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
});
