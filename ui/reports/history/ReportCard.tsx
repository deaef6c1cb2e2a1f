import { router } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '@/core/geo/coordinates';
import { DESTINATION_NAMES } from '@/core/reports/rules';
import { formatTime } from '@/core/time';
import { selectIsConnected } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectLinkedAccount } from '@/state/linkedAccounts/slice';
import { getReportStatus } from '@/state/reports/slice';
import type { ReportRecord } from '@/state/reports/types';
import { selectTimeDisplay } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { Badge } from '../../primitives/Badge';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { IconButton } from '../../primitives/IconButton';
import { Text } from '../../primitives/Text';
import { ReportHeading } from '../ReportHeading';
import { explainStatus } from '../statusText';

const BADGES = {
  queued: { label: 'Queued', tone: 'caution', icon: ClockIcon },
  sent: { label: 'Sent', tone: 'success', icon: CheckCircleIcon },
  failed: { label: 'Failed', tone: 'danger', icon: WarningCircleIcon },
} as const;

interface ReportCardProps {
  record: ReportRecord;
  onRetry: () => void;
  onDelete: () => void;
}

export function ReportCard({ record, onRetry, onDelete }: ReportCardProps) {
  const isConnected = useAppSelector(selectIsConnected);
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const { content } = record;
  const status = getReportStatus(record);
  const canRetry = useAppSelector(
    (state) => content.target === 'crowd' || selectLinkedAccount(state, 'spotter')?.status === 'active',
  );
  const deleteButton = (
    <IconButton
      variant="muted"
      color="textSecondary"
      icon={TrashIcon}
      label="Delete report"
      onPress={onDelete}
    />
  );
  return (
    <Card testID="report-card">
      <ReportHeading draft={record} trailing={deleteButton} />
      <View>
        <Text variant="caption" color="textSecondary">
          {DESTINATION_NAMES[content.target]} · {formatTime(content.time, timeDisplay, 'dateTime')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatCoordinates(content)}
        </Text>
      </View>
      {content.target === 'spotter' && content.notes !== '' && <Text>{content.notes}</Text>}
      <View aria-live="polite" style={styles.status}>
        <Badge {...BADGES[status]} />
        <Text variant="label" style={styles.explanation}>
          {explainStatus(record, isConnected)}
        </Text>
      </View>
      {status === 'failed' && !canRetry && (
        <Button variant="secondary" label="Open Accounts to retry" onPress={() => router.push('/accounts')} />
      )}
      {status === 'failed' && canRetry && (
        <Button
          variant="secondary"
          icon={ArrowClockwiseIcon}
          label="Retry as a new report"
          onPress={onRetry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  explanation: { flexShrink: 1 },
});
