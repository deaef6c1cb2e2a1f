import { skipToken } from '@reduxjs/toolkit/query';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { Fragment } from 'react';

import { isRefusalCode } from '@/core/archive/refusals';
import { getProductGroups, hasTilts, type ProductCode } from '@/core/radar/products';
import { formatSiteTitle } from '@/core/sites/sites';
import type { ApiFailure } from '@/services/api/failure';
import { getQueryFailure } from '@/state/api';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { setPaneProduct, setPaneTilt } from '@/state/panes/actions';
import { type PaneIndex, selectPaneCount } from '@/state/panes/slice';
import { radarApi } from '@/state/radar/api';
import { selectProductListParams } from '@/state/radar/productList';
import { getRadarProblem, PANE_SELECTORS } from '@/state/radar/selectors';
import { selectSite } from '@/state/sites/slice';

import { Banner } from '../primitives/Banner';
import { Section } from '../primitives/Section';
import { returnToMap, Sheet } from '../primitives/Sheet';
import { ProductOptionRow } from '../radarOptions/ProductOptionRow';
import { ProductRow } from './ProductRow';
import { TiltSelector } from './TiltSelector';

/** The scan pattern, and with it the tilts, can change with any volume. */
const MAX_PRODUCT_LIST_AGE_S = 60;
const RANGE_FOLDING_NOTE = 'Dark purple marks range-folded gates, where the radar can’t measure.';

function getFailureMessage(failure: ApiFailure): string {
  if (isRefusalCode(failure.code)) return 'The archive has no scans for this time.';
  const problem = getRadarProblem(failure);
  if (problem === 'feedOff') return 'This service doesn’t carry this radar’s feed.';
  return problem === 'noRecentData' ? 'This radar has no recent data.' : 'Can’t reach the radar service.';
}

interface ProductSectionsProps {
  paneIndex: PaneIndex;
  availableCodes: ProductCode[] | undefined;
}

function ProductSections({ paneIndex, availableCodes }: ProductSectionsProps) {
  const dispatch = useAppDispatch();
  const selectedCode = useAppSelector(PANE_SELECTORS[paneIndex].selectProductCode);
  const chooseProduct = (code: ProductCode) => {
    dispatch(setPaneProduct(paneIndex, code));
    returnToMap();
  };
  return getProductGroups(availableCodes).map(({ title, codes }) => (
    <Section key={title} title={title} footer={codes.includes('VEL') ? RANGE_FOLDING_NOTE : undefined}>
      {codes.map((code) => (
        <Fragment key={code}>
          <ProductRow code={code} isSelected={code === selectedCode} onPress={() => chooseProduct(code)} />
          {code === selectedCode && <ProductOptionRow productCode={code} />}
        </Fragment>
      ))}
    </Section>
  ));
}

export function ProductPicker({ paneIndex = 0 }: { paneIndex?: PaneIndex }) {
  const { selectProductCode, selectTilt } = PANE_SELECTORS[paneIndex];
  const title = useAppSelector(selectPaneCount) > 1 ? `Pane ${paneIndex + 1}` : 'Products';
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectSite);
  const productCode = useAppSelector(selectProductCode);
  const tilt = useAppSelector(selectTilt);
  const query = radarApi.useGetProductsQuery(useAppSelector(selectProductListParams) ?? skipToken, {
    refetchOnMountOrArgChange: MAX_PRODUCT_LIST_AGE_S,
  });
  const products = query.currentData;
  const failure = products || query.isFetching ? null : getQueryFailure(query.error);
  const tilts = products?.find((product) => product.code === productCode)?.tilts;
  const hasTiltSelector = site && !failure && hasTilts(productCode) && (!products || tilts);
  return (
    <Sheet isPartial title={title} subtitle={site ? formatSiteTitle(site) : undefined}>
      {failure && (
        <Banner
          icon={CloudSlashIcon}
          title="Tilts are unavailable"
          message={getFailureMessage(failure)}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {hasTiltSelector && (
        <TiltSelector
          tilts={tilts}
          tilt={tilt}
          onChange={(selectedTilt) => dispatch(setPaneTilt(paneIndex, selectedTilt))}
        />
      )}
      {/* Without the site's list, every product stays selectable, because its frames may be cached. */}
      <ProductSections paneIndex={paneIndex} availableCodes={products?.map((product) => product.code)} />
    </Sheet>
  );
}
