import { shallowEqual } from 'react-redux';

import { fromMercator } from '@/core/geo/mercator';
import { findRisksAt, OUTLOOK_TYPES } from '@/core/text/outlooks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectCamera } from '@/state/map';
import { selectOutlookKey, updateOutlookKey } from '@/state/text/options';
import {
  selectDisplayedOutlook,
  selectOutlookCredit,
  selectOutlookStatus,
  selectRiskAreas,
} from '@/state/text/outlooks';

import { LayerOptionsSheet } from '../../layers/LayerOptionsSheet';
import { ChoiceRow } from '../../primitives/ChoiceRow';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { openOutlook } from '../navigation';
import { useValidPeriodText } from '../useValidPeriodText';
import { OutlookTypeChips } from './OutlookTypeChips';
import { RiskLegend } from './RiskLegend';

export function OutlookOptions() {
  const dispatch = useAppDispatch();
  const { type, day } = useAppSelector(selectOutlookKey);
  const status = useAppSelector(selectOutlookStatus, shallowEqual);
  const outlook = useAppSelector(selectDisplayedOutlook);
  const areas = useAppSelector(selectRiskAreas);
  const credit = useAppSelector(selectOutlookCredit);
  const camera = useAppSelector(selectCamera);
  const periodText = useValidPeriodText(outlook?.validFrom, outlook?.expires);
  const days = Array.from({ length: OUTLOOK_TYPES[type].dayCount }, (_, index) => index + 1);
  return (
    <LayerOptionsSheet
      id="outlook"
      status={status}
      legend={areas.length > 0 && <RiskLegend levels={areas} />}
      credit={credit && `Data: ${credit}`}
    >
      <Section footer={outlook?.note ? `Forecaster’s note: ${outlook.note.toLowerCase()}.` : undefined}>
        <ListRow title="Type">
          <OutlookTypeChips />
        </ListRow>
        <ChoiceRow
          label="Day"
          subtitle={periodText}
          options={days.map((value) => ({ value, label: String(value) }))}
          value={day}
          onChange={(value) => dispatch(updateOutlookKey({ day: value }))}
        />
        {camera && areas.length > 0 && status.kind !== 'outOfCoverage' && (
          <ListRow
            title="At the center of the map"
            subtitle={findRisksAt(areas, fromMercator(camera))[0]?.name ?? 'Outside the risk areas'}
            onPress={() => openOutlook(fromMercator(camera))}
          />
        )}
      </Section>
    </LayerOptionsSheet>
  );
}
