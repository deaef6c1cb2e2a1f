import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  getTarget,
  getTargetGroup,
  TARGET_GROUPS,
  type TargetGroup,
  type TargetId,
} from '@/core/palettes/targets';
import { SPACING } from '@/theme/tokens';

import { ChipGroup } from '../primitives/ChipGroup';
import { Glyph } from '../primitives/Glyph';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';

interface TargetRowProps {
  value: TargetId;
  onChange: (targetId: TargetId) => void;
  groups?: readonly TargetGroup[];
}

/** Names a product, and opens to choose another. */
export function TargetRow({ value, onChange, groups = TARGET_GROUPS }: TargetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  function chooseTarget(targetId: TargetId) {
    setIsOpen(false);
    onChange(targetId);
  }
  return (
    <ListRow
      title={getTarget(value).name}
      subtitle={`${getTargetGroup(value).label} · Change product`}
      accessory={<Glyph icon={isOpen ? CaretUpIcon : CaretDownIcon} size={16} color="textSecondary" />}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen &&
        groups.flatMap(({ source, label, targetIds }) => [
          <Text key={`${source}-title`} variant="section" color="textSecondary" style={styles.groupTitle}>
            {label}
          </Text>,
          <ChipGroup
            key={source}
            label={label}
            options={targetIds.map((id) => ({ value: id, label: getTarget(id).shortName }))}
            value={value}
            onChange={chooseTarget}
          />,
        ])}
    </ListRow>
  );
}

const styles = StyleSheet.create({ groupTitle: { marginTop: SPACING.sm } });
