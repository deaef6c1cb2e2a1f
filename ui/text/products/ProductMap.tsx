import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Area } from '@/core/text/areas';
import { formatOutlookTitle, getRiskAreas, type OutlookKey, summarizeRisk } from '@/core/text/outlooks';
import { MINUTE_MS } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { type TextProduct, useListOutlooksQuery } from '@/state/text/endpoints';
import { SPACING } from '@/theme/tokens';

import { Text } from '../../primitives/Text';
import { getDiscussionStyle } from '../discussion/discussionStyles';
import { RiskLegend } from '../outlook/RiskLegend';
import { useValidPeriodText } from '../useValidPeriodText';
import { AreaMap } from './AreaMap';

/** An outlook's text and its areas are sent separately, up to this far apart. */
const MAX_ISSUE_OFFSET_MS = 45 * MINUTE_MS;

function OutlookMap({
  outlookKey,
  issued,
  isArchived,
}: {
  outlookKey: OutlookKey;
  issued: string;
  isArchived: boolean;
}) {
  const issuedMs = Date.parse(issued);
  const [openedMs] = useState(useAppSelector(selectNow));
  const time = isArchived
    ? new Date(Math.min(issuedMs + MAX_ISSUE_OFFSET_MS, openedMs)).toISOString()
    : undefined;
  const { data, isLoading } = useListOutlooksQuery({ ...outlookKey, time });
  const outlook = data?.outlooks.findLast(
    (candidate) => Math.abs(Date.parse(candidate.issued ?? issued) - issuedMs) <= MAX_ISSUE_OFFSET_MS,
  );
  const areas = useMemo(
    () => (outlook ? getRiskAreas(outlookKey.type, outlook) : []),
    [outlookKey.type, outlook],
  );
  const periodText = useValidPeriodText(outlook?.validFrom, outlook?.expires);
  const title = formatOutlookTitle(outlookKey);
  const missingText = isLoading ? 'Loading the map…' : 'The map of this outlook is unavailable.';
  return (
    <View style={styles.map}>
      {areas.length > 0 && <AreaMap areas={areas} label={`Map of the ${title.toLowerCase()}`} />}
      <View style={styles.caption}>
        <Text variant="caption" color="textSecondary">
          {outlook ? [summarizeRisk(areas), periodText].filter(Boolean).join('\n') : missingText}
        </Text>
        {areas.length > 0 && <RiskLegend levels={areas} />}
      </View>
    </View>
  );
}

function PolygonMap({ area, color }: { area: Area; color: string }) {
  const areas = useMemo(() => [{ area, color }], [area, color]);
  return <AreaMap areas={areas} label="Map of the area" />;
}

export function ProductMap({ product, isArchived }: { product: TextProduct; isArchived: boolean }) {
  const { outlook, issued, areaPolygon } = product;
  if (outlook) return <OutlookMap outlookKey={outlook} issued={issued} isArchived={isArchived} />;
  return areaPolygon && <PolygonMap area={areaPolygon} color={getDiscussionStyle(product).color} />;
}

const styles = StyleSheet.create({
  map: { gap: SPACING.sm },
  caption: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
