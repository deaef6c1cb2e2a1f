import type { Icon } from 'phosphor-react-native';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { ListRow } from './ListRow';

/** A row with a single choice under its title. */
export function ChoiceRow<Value>({
  icon,
  subtitle,
  ...props
}: ChipGroupProps<Value> & { icon?: Icon; subtitle?: string }) {
  return (
    <ListRow title={props.label} subtitle={subtitle} icon={icon}>
      <ChipGroup {...props} />
    </ListRow>
  );
}
