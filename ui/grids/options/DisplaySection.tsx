import type { FieldKind } from '@/core/grids/kinds';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { selectGridOptions, selectProductId, updateFieldOptions } from '@/state/grids/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { ChoiceRow } from '../../primitives/ChoiceRow';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { Toggle } from '../../primitives/Toggle';

const DISPLAY_OPTIONS = [
  { value: 'fill', label: 'Fill' },
  { value: 'isolines', label: 'Isolines' },
] as const;

export function DisplaySection({ kind }: { kind: FieldKind }) {
  const dispatch = useAppDispatch();
  const fieldOptions = useAppSelector((state) => selectGridOptions(state).fields[kind]);
  const productId = useAppSelector((state) => selectProductId(state, kind));
  return (
    <Section>
      {PRODUCT_STYLES[productId].hasIsolines && (
        <ChoiceRow
          label="Draw as"
          subtitle="Isolines can lie over another layer’s fill."
          options={DISPLAY_OPTIONS}
          value={fieldOptions.display}
          onChange={(display) => dispatch(updateFieldOptions({ kind, display }))}
        />
      )}
      <ListRow
        title="Wind barbs"
        subtitle={productId === 'shear-6km' ? 'The shear vector, in knots' : 'The 10 m wind, in knots'}
        control={
          <Toggle
            label="Wind barbs"
            value={fieldOptions.hasBarbs}
            onChange={(hasBarbs) => dispatch(updateFieldOptions({ kind, hasBarbs }))}
          />
        }
      />
    </Section>
  );
}
