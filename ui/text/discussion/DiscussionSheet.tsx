import type { LatLon } from '@/core/geo/greatCircle';
import { selectFrameClock } from '@/state/features/frame';
import { useAppSelector } from '@/state/hooks';
import { selectDiscussion } from '@/state/text/discussions';

import { FeatureDetailSheet } from '../../features/FeatureDetailSheet';
import { ProductFacts } from '../products/ProductFacts';
import { ProductText } from '../products/ProductText';

export function DiscussionSheet({ id, position }: { id: string | undefined; position: LatLon | undefined }) {
  const product = useAppSelector((state) => selectDiscussion(state, id))?.properties;
  const frameTimeMs = useAppSelector(selectFrameClock);
  const item = product && position && { ...position, timeMs: Date.parse(product.issued) };
  return (
    <FeatureDetailSheet id="discussion" title={product?.title ?? 'Mesoscale discussion'} item={item}>
      {product && <ProductFacts product={product} timeMs={frameTimeMs} />}
      {product && <ProductText product={product} />}
    </FeatureDetailSheet>
  );
}
