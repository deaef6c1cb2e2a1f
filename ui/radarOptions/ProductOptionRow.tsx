import { router } from 'expo-router';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';

import { isReflectivity, type ProductCode } from '@/core/radar/products';
import { useAppSelector } from '@/state/hooks';
import { selectMinReflectivityDbz } from '@/state/radarOptions/selectors';

import { ListRow } from '../primitives/ListRow';
import { useMotionText } from './useMotionText';

/** Opens the option of a product that has one. */
export function ProductOptionRow({ productCode }: { productCode: ProductCode }) {
  const thresholdDbz = useAppSelector(selectMinReflectivityDbz);
  const { title, detail } = useMotionText();
  if (productCode === 'SRV') {
    const openSheet = () => router.replace('/products/motion');
    return <ListRow title={title} subtitle={detail} icon={NavigationArrowIcon} onPress={openSheet} />;
  }
  if (!isReflectivity(productCode)) return null;
  return (
    <ListRow
      title="Weak-echo filter"
      subtitle={thresholdDbz === null ? 'Off' : `Hiding echoes below ${thresholdDbz} dBZ`}
      icon={FunnelIcon}
      onPress={() => router.replace('/products/filter')}
    />
  );
}
