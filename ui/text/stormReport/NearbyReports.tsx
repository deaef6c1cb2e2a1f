import { getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import { formatMagnitudeText } from '@/core/text/stormReports';
import { formatTime } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay, selectUnits } from '@/state/settings';
import { selectDisplayedReports } from '@/state/text/stormReports';

import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { ReportSymbol } from './ReportSymbol';

const MAX_ROW_COUNT = 6;

interface NearbyReportsProps {
  title: string;
  origin: LatLon & { id?: string };
  maxDistanceM: number;
  onSelect: (id: string) => void;
}

/** Nearest first. The list includes the reports that a more important symbol hides on the map. */
export function NearbyReports({ title, origin, maxDistanceM, onSelect }: NearbyReportsProps) {
  const [units, timeDisplay] = [useAppSelector(selectUnits), useAppSelector(selectTimeDisplay)];
  const nearby = useAppSelector(selectDisplayedReports)
    .map((report) => ({ report, distanceM: getDistanceM(origin, report) }))
    .filter(({ report, distanceM }) => report.id !== origin.id && distanceM <= maxDistanceM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_ROW_COUNT);
  if (nearby.length === 0) return null;
  return (
    <Section title={title}>
      {nearby.map(({ report }) => (
        <ListRow
          key={report.id}
          leading={<ReportSymbol type={report.type} size={28} />}
          title={[report.name, formatMagnitudeText(report, units)].filter(Boolean).join(', ')}
          subtitle={`${formatTime(report.timeMs, timeDisplay)} · ${report.location}`}
          onPress={() => onSelect(report.id)}
        />
      ))}
    </Section>
  );
}
