import { OUTLOOK_TYPES, type OutlookType } from '@/core/text/outlooks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectOutlookKey, updateOutlookKey } from '@/state/text/options';

import { ChipGroup } from '../../primitives/ChipGroup';

const TYPE_OPTIONS = Object.entries(OUTLOOK_TYPES).map(([type, { name }]) => ({
  value: type as OutlookType,
  label: name,
}));

export function OutlookTypeChips() {
  const dispatch = useAppDispatch();
  return (
    <ChipGroup
      label="Outlook type"
      options={TYPE_OPTIONS}
      value={useAppSelector(selectOutlookKey).type}
      onChange={(type) => dispatch(updateOutlookKey({ type }))}
    />
  );
}
