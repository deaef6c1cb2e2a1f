import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState } from 'react';

import { selectNow } from '@/state/device';
import { selectIsUnlocked } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import type { ProductQuery, TextProduct } from '@/state/text/endpoints';

import { ItemTime } from '../../features/FeatureDetailSheet';
import { Banner } from '../../primitives/Banner';
import { Columns } from '../../primitives/Columns';
import { Page } from '../../primitives/Page';
import { StateView } from '../../primitives/StateView';
import { Text } from '../../primitives/Text';
import { FeatureGate } from '../../store/FeatureGate';
import { ProductFacts } from './ProductFacts';
import { ProductMap } from './ProductMap';
import { PendingView } from './ProductStates';
import { ProductText } from './ProductText';
import { useProductQuery } from './useProductQuery';

interface ProductDetailsProps {
  product: TextProduct;
  isArchived: boolean;
  isWithdrawn: boolean;
}

function ProductDetails({ product, isArchived, isWithdrawn }: ProductDetailsProps) {
  const nowMs = useAppSelector(selectNow);
  return (
    <Columns
      first={
        <>
          {isWithdrawn && (
            <Banner
              icon={ClockCounterClockwiseIcon}
              title="No longer current"
              message="It has ended or been replaced."
            />
          )}
          <ProductMap product={product} isArchived={isArchived} />
          <ProductFacts product={product} timeMs={nowMs} />
        </>
      }
      second={
        <>
          <ProductText product={product} />
          <Text variant="caption" color="textSecondary">
            {product.credit}
          </Text>
        </>
      }
    />
  );
}

export function ProductPage({ id, query }: { id: string | undefined; query: ProductQuery }) {
  const isArchived = query.date !== undefined;
  const feature = isArchived ? 'bulletinArchive' : 'textProducts';
  const isUnlocked = useAppSelector((state) => selectIsUnlocked(state, feature));
  const result = useProductQuery(isUnlocked ? query : null);
  const listed = result.list?.products.find((product) => product.id === id);
  // The text stays on the screen when a poll drops it from the list.
  const [product, setProduct] = useState(listed);
  if (listed && listed !== product) setProduct(listed);
  const isWithdrawn = !listed && result.list?.unavailableSources.length === 0;
  return (
    <Page
      title={product?.title ?? 'Text product'}
      subtitle={product && <ItemTime timeMs={Date.parse(product.issued)} />}
    >
      <FeatureGate feature={feature}>
        {product && <ProductDetails {...{ product, isArchived, isWithdrawn }} />}
        {!product && !result.list && <PendingView {...result} />}
        {!product && result.list && (
          <StateView
            icon={ClockCounterClockwiseIcon}
            title="This bulletin is not available"
            message="It may have ended or been replaced."
            action={{ label: 'See text products', onPress: () => router.dismissTo('/text') }}
          />
        )}
      </FeatureGate>
    </Page>
  );
}
