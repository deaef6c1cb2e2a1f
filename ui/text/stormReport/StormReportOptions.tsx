import { fromMercator } from '@/core/geo/mercator';
import { REPORT_SYMBOLS, REPORT_TYPES } from '@/core/text/stormReports';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectCamera } from '@/state/map';
import { REPORT_HISTORY_CHOICES_H, selectReportHistoryH, setReportHistory } from '@/state/text/options';

import { FeatureOptionsSheet } from '../../features/FeatureOptionsSheet';
import { ChoiceRow } from '../../primitives/ChoiceRow';
import { Section } from '../../primitives/Section';
import { openStormReport } from '../navigation';
import { SymbolLegend } from '../SymbolLegend';
import { NearbyReports } from './NearbyReports';
import { ReportSymbol } from './ReportSymbol';

const MAX_LISTED_DISTANCE_M = 230_000;
const HISTORY_OPTIONS = REPORT_HISTORY_CHOICES_H.map((value) => ({ value, label: `${value} h` }));
const LEGEND_ENTRIES = REPORT_TYPES.map((type) => ({
  name: REPORT_SYMBOLS[type].name,
  symbol: <ReportSymbol type={type} size={20} />,
}));

export function StormReportOptions() {
  const dispatch = useAppDispatch();
  const camera = useAppSelector(selectCamera);
  return (
    <FeatureOptionsSheet id="stormReport" legend={<SymbolLegend entries={LEGEND_ENTRIES} />}>
      <Section>
        <ChoiceRow
          label="Keep reports for"
          subtitle="Reports are preliminary, and can arrive long after the event."
          options={HISTORY_OPTIONS}
          value={useAppSelector(selectReportHistoryH)}
          onChange={(historyH) => dispatch(setReportHistory(historyH))}
        />
      </Section>
      {camera && (
        <NearbyReports
          title="Near the center of the map"
          origin={fromMercator(camera)}
          maxDistanceM={MAX_LISTED_DISTANCE_M}
          onSelect={openStormReport}
        />
      )}
    </FeatureOptionsSheet>
  );
}
