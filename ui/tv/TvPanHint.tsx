import { ArrowsOutCardinalIcon } from 'phosphor-react-native/src/icons/ArrowsOutCardinal';
import { View } from 'react-native';

import { RADIUS } from '@/theme/tokens';

import { createTvStyles } from './tvStyles';
import { TvGlyph, TvText } from './TvText';

export const PAN_HINT = 'Move the map with the arrows. Press Select when done.';

export function TvPanHint() {
  const styles = useStyles();
  return (
    <View testID="tv-focus" style={styles.hint}>
      <TvGlyph icon={ArrowsOutCardinalIcon} size={20} color="background" weight="bold" />
      <TvText color="background">{PAN_HINT}</TvText>
    </View>
  );
}

const useStyles = createTvStyles((colors, scale) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: scale(10),
    height: scale(42),
    paddingHorizontal: scale(20),
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
