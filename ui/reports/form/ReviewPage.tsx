import { Redirect, router } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { use, useRef, useState } from 'react';

import { formatCoordinates } from '@/core/geo/coordinates';
import { DESTINATION_NAMES, MAX_AGE_MS, type ReportTarget } from '@/core/reports/rules';
import { formatAge, formatTime } from '@/core/time';
import { selectIsConnected, selectNow } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { queueReport } from '@/state/reports/saving';
import type { ReportDraft } from '@/state/reports/types';
import { selectTimeDisplay, selectUnits } from '@/state/settings';

import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Columns } from '../../primitives/Columns';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { DESTINATION_ICONS } from '../descriptions';
import { ReportHeading } from '../ReportHeading';
import { createDraft } from './schema';
import { StepPage } from './StepPage';
import { CloseFormContext, useReportForm } from './useReportForm';

const DISCLOSURES: Record<ReportTarget, string> = {
  spotter: 'Public under your name, and passed to the National Weather Service',
  crowd: 'Public, without your name',
};

function Summary({ draft: { content, isPin } }: { draft: ReportDraft }) {
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const age = useAppSelector((state) => formatAge(content.time, selectNow(state)));
  return (
    <Section footer="Report only what you saw yourself. A sent report can’t be taken back.">
      <ListRow
        title={DESTINATION_NAMES[content.target]}
        subtitle={DISCLOSURES[content.target]}
        icon={DESTINATION_ICONS[content.target]}
      />
      <ListRow title={formatTime(content.time, timeDisplay)} subtitle={`Seen ${age}`} icon={ClockIcon} />
      <ListRow
        title={formatCoordinates(content)}
        subtitle={isPin ? 'Map pin' : 'Your location'}
        icon={MapPinIcon}
      />
      {content.target === 'spotter' && content.notes !== '' && (
        <ListRow title="Notes" subtitle={content.notes} subtitleColor="text" icon={NotePencilIcon} />
      )}
    </Section>
  );
}

function OfflineNotice({ draft: { content } }: { draft: ReportDraft }) {
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const deadline = formatTime(Date.parse(content.time) + MAX_AGE_MS[content.target], timeDisplay);
  const message = `A queued report sends if Couplet is open and back online by ${deadline}.`;
  return <Banner icon={CloudSlashIcon} title="You’re offline" message={message} />;
}

export function ReviewPage() {
  const dispatch = useAppDispatch();
  const closeForm = use(CloseFormContext);
  const isConnected = useAppSelector(selectIsConnected);
  const { form, values } = useReportForm();
  const draft = createDraft(values, useAppSelector(selectUnits));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A ref, because a double tap arrives before the next render and the destinations do not deduplicate.
  const isSending = useRef(false);
  if (!draft) return <Redirect href="/report" />;

  async function sendReport(reviewedDraft: ReportDraft) {
    if (isSending.current) return;
    isSending.current = true;
    // The report can have become too old during the review.
    if (!(await form.trigger())) return router.back();
    if (await dispatch(queueReport(reviewedDraft))) return closeForm();
    isSending.current = false;
    setHasSaveFailed(true);
  }

  return (
    <StepPage
      title="Review"
      banner={
        hasSaveFailed && (
          <Banner
            tone="danger"
            icon={WarningCircleIcon}
            title="Couldn’t save the report"
            message="Nothing was sent. Free up some storage and try again."
          />
        )
      }
      button={
        <Button
          label={isConnected ? 'Send report' : 'Queue report'}
          icon={PaperPlaneTiltIcon}
          onPress={() => void sendReport(draft)}
        />
      }
    >
      <Columns
        first={
          <>
            <Card>
              <ReportHeading draft={draft} />
            </Card>
            {!isConnected && <OfflineNotice draft={draft} />}
          </>
        }
        second={<Summary draft={draft} />}
      />
    </StepPage>
  );
}
