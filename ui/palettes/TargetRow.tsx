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
import { ExpandableRow } from '../primitives/ExpandableRow';
import { Text } from '../primitives/Text';

interface TargetRowProps {
  value: TargetId;
  onChange: (targetId: TargetId) => void;
  groups?: readonly TargetGroup[];
}

/** Names a product, and opens to choose another. */
export function TargetRow({ value, onChange, groups = TARGET_GROUPS }: TargetRowProps) {
  return (
    <ExpandableRow
      title={getTarget(value).name}
      subtitle={`${getTargetGroup(value).label} · Change product`}
      onChange={onChange}
      renderOptions={(chooseTarget) =>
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
        ])
      }
    />
  );
}

const styles = StyleSheet.create({ groupTitle: { marginTop: SPACING.sm } });
