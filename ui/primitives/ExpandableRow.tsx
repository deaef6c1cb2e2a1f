import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { type ReactNode, useState } from 'react';

import { Glyph } from './Glyph';
import { ListRow, type ListRowProps } from './ListRow';

interface ExpandableRowProps<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  onChange: (value: Value) => void;
  renderOptions: (chooseValue: (value: Value) => void) => ReactNode;
}

/** Names a choice, opens to show the options, and closes when one is chosen. */
export function ExpandableRow<Value>({ onChange, renderOptions, ...rowProps }: ExpandableRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  function chooseValue(value: Value) {
    setIsOpen(false);
    onChange(value);
  }
  return (
    <ListRow
      {...rowProps}
      accessory={<Glyph icon={isOpen ? CaretUpIcon : CaretDownIcon} size={16} color="textSecondary" />}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && renderOptions(chooseValue)}
    </ListRow>
  );
}
