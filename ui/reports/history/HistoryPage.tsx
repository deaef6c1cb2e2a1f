import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { acknowledgeFailures, deleteReport, selectReports } from '@/state/reports/slice';
import type { ReportRecord } from '@/state/reports/types';
import { selectUnits } from '@/state/settings';
import { SPACING } from '@/theme/tokens';

import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { Page } from '../../primitives/Page';
import { StateView } from '../../primitives/StateView';
import { useIsWideLayout } from '../../primitives/useIsWideLayout';
import { createRetryValues, hasEnteredDetails } from '../form/schema';
import { useReportForm } from '../form/useReportForm';
import { ReportCard } from './ReportCard';

const TITLE = 'Your reports';

function explainDeletion({ stage, wasSubmitted }: ReportRecord): string {
  if (stage === 'waiting') {
    return wasSubmitted ? 'Couplet stops trying, but an earlier try may have arrived.' : 'It won’t be sent.';
  }
  if (stage === 'forwarding') return 'It has already left this device, so it will still be delivered.';
  return 'This only removes it from your history on this device.';
}

function getRetryWarning({ stage, failure }: ReportRecord, hasOtherInput: boolean): string {
  const mayBeDuplicate = stage === 'unconfirmed' || failure === 'may_have_been_received';
  const warnings = [
    mayBeDuplicate && 'The first one may have been received, so this could be a duplicate.',
    hasOtherInput && 'This replaces the report you were writing.',
  ];
  return warnings.filter(Boolean).join(' ');
}

export function HistoryPage() {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectReports);
  const units = useAppSelector(selectUnits);
  const isFocused = useIsFocused();
  const columnCount = useIsWideLayout() ? 2 : 1;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const { form, values } = useReportForm();
  const [question, setQuestion] = useState<{ action: 'delete' | 'retry'; id: string } | null>(null);
  const questioned = records.find(({ id }) => id === question?.id);
  const closeDialog = () => setQuestion(null);
  useEffect(() => {
    if (isFocused) dispatch(acknowledgeFailures());
  }, [dispatch, isFocused, records]);

  function openRetry(record: ReportRecord) {
    closeDialog();
    form.reset(createRetryValues(record, units));
    router.push('/report/details');
  }

  function requestRetry(record: ReportRecord) {
    if (getRetryWarning(record, hasEnteredDetails(values))) setQuestion({ action: 'retry', id: record.id });
    else openRetry(record);
  }

  if (records.length === 0) {
    return (
      <Page title={TITLE}>
        {' '}
        <StateView
          icon={MegaphoneIcon}
          title="No reports yet"
          message="Each report you send appears here, with its delivery status."
          action={{ label: 'New report', onPress: () => router.dismissTo('/report') }}
        />
      </Page>
    );
  }
  return (
    <Page title={TITLE} isScrollable={false}>
      <FlashList
        data={records}
        masonry
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: SPACING.sm, paddingBottom }}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ReportCard
              record={item}
              onRetry={() => requestRetry(item)}
              onDelete={() => setQuestion({ action: 'delete', id: item.id })}
            />
          </View>
        )}
      />
      {questioned && question?.action === 'delete' && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Delete this report?"
          message={explainDeletion(questioned)}
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteReport(questioned.id))}
          onCancel={closeDialog}
        />
      )}
      {questioned && question?.action === 'retry' && (
        <ConfirmDialog
          isVisible
          title="Retry as a new report?"
          message={getRetryWarning(questioned, hasEnteredDetails(values))}
          confirmLabel="Continue"
          onConfirm={() => openRetry(questioned)}
          onCancel={closeDialog}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs + 2 },
});
