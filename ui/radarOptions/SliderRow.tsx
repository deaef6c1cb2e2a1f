import type { ComponentProps } from 'react';

import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { ValueSlider } from '../primitives/ValueSlider';

export function SliderRow({
  valueText,
  ...props
}: ComponentProps<typeof ValueSlider> & { valueText: string }) {
  return (
    <ListRow
      title={props.label}
      accessory={
        <Text variant="bodyStrong" color="accent">
          {valueText}
        </Text>
      }
    >
      <ValueSlider {...props} />
    </ListRow>
  );
}
