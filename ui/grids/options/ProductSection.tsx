import { ActivityIndicator } from 'react-native';

import type { GridKind } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { gridApi } from '@/state/grids/endpoints';
import { selectGridLayer } from '@/state/grids/frames';
import { selectGridOptions, selectProductId, setGridProduct, setModel } from '@/state/grids/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { useColors } from '@/theme/ThemeContext';

import { Chip } from '../../primitives/Chip';
import { ChoiceRow } from '../../primitives/ChoiceRow';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';

/** The choice of product, and of the model where the kind has several. */
export function ProductSection({ kind }: { kind: GridKind }) {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { data: choices, isFetching, refetch } = gridApi.useGridChoicesQuery(kind);
  const productId = useAppSelector((state) => selectProductId(state, kind));
  const modelId = useAppSelector(
    (state) => selectGridOptions(state).modelId ?? selectGridLayer(state, kind)?.forecast?.model,
  );
  if (!choices) {
    return (
      <Section>
        <ListRow
          title="Product"
          subtitle={isFetching ? PRODUCT_STYLES[productId].label : 'The list could not be loaded'}
          control={
            isFetching ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Chip label="Reload" onPress={() => void refetch()} />
            )
          }
        />
      </Section>
    );
  }

  const model = choices.models.find(({ id }) => id === modelId);
  const productIds = model?.productIds ?? choices.products.map(({ id }) => id);
  const fullName = choices.products.find(({ id }) => id === productId)?.name;
  return (
    <Section>
      {choices.models.length > 0 && (
        <ChoiceRow
          label="Model"
          options={choices.models.map((value) => ({ value, label: value.name }))}
          value={model}
          onChange={(chosen) => dispatch(setModel(chosen))}
        />
      )}
      <ChoiceRow
        label="Product"
        subtitle={fullName === PRODUCT_STYLES[productId].label ? undefined : fullName}
        options={productIds.map((value) => ({ value, label: PRODUCT_STYLES[value].label }))}
        value={productId}
        onChange={(chosen) => dispatch(setGridProduct({ kind, productId: chosen }))}
      />
    </Section>
  );
}
