import { formatTilt } from '@/core/radar/products';
import { useAppSelector } from '@/state/hooks';
import { selectProductLabel, selectTilt } from '@/state/radar/selectors';

import { Text } from '../primitives/Text';

/** Names what the map shows while the product and tilt chips are hidden. */
export function ProductCaption() {
  const label = useAppSelector(selectProductLabel);
  const tilt = useAppSelector(selectTilt);
  return (
    <Text role="heading" variant="section" color="textSecondary">
      {tilt === null ? label : `${label} · ${formatTilt(tilt)}`}
    </Text>
  );
}
