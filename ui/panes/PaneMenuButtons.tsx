import { router } from 'expo-router';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { StyleSheet } from 'react-native';

import { FloatingSurface } from '../primitives/FloatingSurface';
import { IconButton } from '../primitives/IconButton';

/** Multi-pane has no room for the action bar. */
export function PaneMenuButtons() {
  return (
    <FloatingSurface style={styles.buttons}>
      <IconButton variant="plain" icon={StackIcon} label="Layers" onPress={() => router.push('/layers')} />
      <IconButton variant="plain" icon={RulerIcon} label="Tools" onPress={() => router.push('/tools')} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
