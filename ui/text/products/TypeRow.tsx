import type { TextType } from '@/state/text/endpoints';

import { ChipGroup } from '../../primitives/ChipGroup';
import { ExpandableRow } from '../../primitives/ExpandableRow';
import { TEXT_TYPES } from './textTypes';

const OPTIONS = Object.entries(TEXT_TYPES).map(([type, { name }]) => ({
  value: type as TextType,
  label: name,
}));

/** Names the type of an archive search, and opens to choose another. */
export function TypeRow({ value, onChange }: { value: TextType; onChange: (type: TextType) => void }) {
  return (
    <ExpandableRow
      icon={TEXT_TYPES[value].icon}
      title="Type"
      subtitle={TEXT_TYPES[value].name}
      onChange={onChange}
      renderOptions={(chooseType) => (
        <ChipGroup label="Type" options={OPTIONS} value={value} onChange={chooseType} />
      )}
    />
  );
}
