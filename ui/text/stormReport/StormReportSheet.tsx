import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';

import { getBearingDeg, getCompassPoint, getDistanceM } from '@/core/geo/greatCircle';
import { formatMagnitude } from '@/core/text/stormReports';
import { formatValueWithUnit, QUANTITIES } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUserPosition } from '@/state/location/slice';
import { selectUnits } from '@/state/settings';
import { selectStormReport, type StormReport } from '@/state/text/stormReports';

import { FeatureDetailSheet } from '../../features/FeatureDetailSheet';
import { Card } from '../../primitives/Card';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { StatGrid } from '../../primitives/StatGrid';
import { Text } from '../../primitives/Text';
import { NearbyReports } from './NearbyReports';
import { ReportSymbol } from './ReportSymbol';

const RING_RADIUS_PT = 14;
const NEARBY_DISTANCE_M = 20_000;

function getMagnitudeLabel({ isMeasured }: StormReport): string {
  if (isMeasured === null) return 'Reported';
  return isMeasured ? 'Measured' : 'Estimated';
}

function ReportDetails({ report }: { report: StormReport }) {
  const units = useAppSelector(selectUnits);
  const userPosition = useAppSelector(selectUserPosition);
  const magnitude = formatMagnitude(report, units);
  const offsetText =
    userPosition &&
    `${formatValueWithUnit(getDistanceM(userPosition, report), QUANTITIES.distance[units])} ${getCompassPoint(getBearingDeg(userPosition, report))} of you`;
  return (
    <>
      <Card>
        {magnitude && <StatGrid stats={[{ label: getMagnitudeLabel(report), ...magnitude }]} />}
        <Text selectable testID="report-remark" color={report.remark ? 'text' : 'textSecondary'}>
          {report.remark || 'This report came without a remark.'}
        </Text>
      </Card>
      <Section>
        <ListRow
          icon={MapPinIcon}
          title={report.location || 'Unnamed location'}
          subtitle={offsetText ?? undefined}
        />
        <ListRow
          icon={MegaphoneIcon}
          title={report.source || 'Unnamed source'}
          subtitle={`Relayed by ${report.office}`}
        />
      </Section>
      <NearbyReports
        title="Other reports nearby"
        origin={report}
        maxDistanceM={NEARBY_DISTANCE_M}
        onSelect={(id) => router.setParams({ id })}
      />
    </>
  );
}

export function StormReportSheet({ id }: { id: string | undefined }) {
  const report = useAppSelector((state) => selectStormReport(state, id));
  return (
    <FeatureDetailSheet
      id="stormReport"
      title={report?.name ?? 'Storm report'}
      leading={report && <ReportSymbol type={report.type} size={44} />}
      ringRadiusPt={RING_RADIUS_PT}
      item={report}
    >
      {report && <ReportDetails report={report} />}
    </FeatureDetailSheet>
  );
}
