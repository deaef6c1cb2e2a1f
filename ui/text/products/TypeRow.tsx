import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';

import type { TextType } from '@/state/text/endpoints';

import { ChipGroup } from '../../primitives/ChipGroup';
import { Glyph } from '../../primitives/Glyph';
import { ListRow } from '../../primitives/ListRow';
import { TEXT_TYPES } from './textTypes';

const OPTIONS = Object.entries(TEXT_TYPES).map(([type, { name }]) => ({
  value: type as TextType,
  label: name,
}));

/** Names the type of an archive search, and opens to choose another. */
export function TypeRow({ value, onChange }: { value: TextType; onChange: (type: TextType) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  function chooseType(type: TextType) {
    setIsOpen(false);
    onChange(type);
  }
  return (
    <ListRow
      icon={TEXT_TYPES[value].icon}
      title="Type"
      subtitle={TEXT_TYPES[value].name}
      accessory={<Glyph icon={isOpen ? CaretUpIcon : CaretDownIcon} size={16} color="textSecondary" />}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && <ChipGroup label="Type" options={OPTIONS} value={value} onChange={chooseType} />}
    </ListRow>
  );
}
