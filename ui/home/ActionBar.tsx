import { router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

function ActionButton({ icon, label, ...props }: { icon: Icon; label: string } & TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.action} {...props}>
      <Glyph icon={icon} />
      <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionBar() {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ActionButton icon={StackIcon} label="Layers" onPress={() => router.push('/layers')} />
      <ActionButton icon={RulerIcon} label="Tools" onPress={() => router.push('/tools')} />
      <ActionButton icon={MegaphoneIcon} label="Report" onPress={() => router.push('/report')} />
      <ActionButton icon={DotsThreeCircleIcon} label="More" onPress={() => router.push('/more')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', paddingTop: SPACING.xs + 2, borderTopWidth: 1, borderColor: colors.divider },
  action: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
