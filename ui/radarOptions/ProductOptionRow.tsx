import { router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { StyleSheet, View } from 'react-native';

import { isReflectivity, type ProductCode } from '@/core/radar/products';
import { useAppSelector } from '@/state/hooks';
import { selectMinReflectivityDbz } from '@/state/radarOptions/selectors';

import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';
import { RAMP_WIDTH } from '../radar/ProductRow';
import { useMotionText } from './useMotionText';

/** As wide as a product's colour ramp, so that the titles align. */
function OptionIcon({ icon }: { icon: Icon }) {
  return (
    <View style={styles.icon}>
      <Glyph icon={icon} color="accent" />
    </View>
  );
}

/** Opens the option of a product that has one. */
export function ProductOptionRow({ productCode }: { productCode: ProductCode }) {
  const thresholdDbz = useAppSelector(selectMinReflectivityDbz);
  const { title, detail } = useMotionText();
  if (productCode === 'SRV') {
    const openSheet = () => router.replace('/products/motion');
    return (
      <ListRow
        title={title}
        subtitle={detail}
        leading={<OptionIcon icon={NavigationArrowIcon} />}
        onPress={openSheet}
      />
    );
  }
  if (!isReflectivity(productCode)) return null;
  return (
    <ListRow
      title="Weak-echo filter"
      subtitle={thresholdDbz === null ? 'Off' : `Hiding echoes below ${thresholdDbz} dBZ`}
      leading={<OptionIcon icon={FunnelIcon} />}
      onPress={() => router.replace('/products/filter')}
    />
  );
}

const styles = StyleSheet.create({ icon: { width: RAMP_WIDTH, alignItems: 'center' } });
