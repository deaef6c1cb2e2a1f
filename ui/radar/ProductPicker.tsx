import { skipToken } from '@reduxjs/toolkit/query';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';

import { PRODUCT_CODES } from '@/core/radar/products';
import { getQueryFailure } from '@/state/api';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { radarApi } from '@/state/radar/api';
import { selectProductCode, selectTilt } from '@/state/radar/selectors';
import { setProduct, setTilt } from '@/state/radar/slice';
import { selectSite } from '@/state/sites/slice';

import { Banner } from '../primitives/Banner';
import { Section } from '../primitives/Section';
import { returnToMap, Sheet } from '../primitives/Sheet';
import { ProductRow } from './ProductRow';
import { TiltSelector } from './TiltSelector';

/** The scan pattern, and with it the tilts, can change with any volume. */
const MAX_PRODUCT_LIST_AGE_S = 60;

export function ProductPicker() {
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectSite);
  const productCode = useAppSelector(selectProductCode);
  const tilt = useAppSelector(selectTilt);
  const query = radarApi.useGetProductsQuery(site?.id ?? skipToken, {
    refetchOnMountOrArgChange: MAX_PRODUCT_LIST_AGE_S,
  });
  const products = query.currentData;
  const failure = products || query.isFetching ? null : getQueryFailure(query.error);
  // Without the site's list, every product stays selectable, because its frames may be cached.
  const codes = PRODUCT_CODES.filter((code) => products?.some((product) => product.code === code) ?? true);
  const tilts = (products?.find((product) => product.code === productCode) ?? products?.[0])?.tilts;
  return (
    <Sheet isPartial title="Products" subtitle={site ? `${site.id} ${site.name}` : undefined}>
      {failure && (
        <Banner
          icon={CloudSlashIcon}
          title="Tilts are unavailable"
          message={
            failure.kind === 'gap' ? 'This radar has no recent data.' : 'Can’t reach the radar service.'
          }
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {site && !failure && (
        <TiltSelector
          tilts={tilts}
          tilt={tilt}
          onChange={(selectedTilt) => dispatch(setTilt(selectedTilt))}
        />
      )}
      <Section title="Product" footer="Dark purple marks range-folded gates, where the radar can’t measure.">
        {codes.map((code) => (
          <ProductRow
            key={code}
            code={code}
            isSelected={code === productCode}
            onPress={() => {
              dispatch(setProduct(code));
              returnToMap();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
