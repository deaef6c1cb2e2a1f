import { router } from 'expo-router';
import { ArticleIcon } from 'phosphor-react-native/src/icons/Article';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { shallowEqual } from 'react-redux';

import type { LatLon } from '@/core/geo/greatCircle';
import { findRisksAt, formatOutlookTitle } from '@/core/text/outlooks';
import type { Schemas } from '@/services/api/types';
import { selectIsArchive } from '@/state/archive/slice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectOutlookKey, updateBulletinSearch } from '@/state/text/options';
import {
  selectDisplayedOutlook,
  selectOutlookCredit,
  selectOutlookStatus,
  selectRiskAreas,
} from '@/state/text/outlooks';

import { ItemTime } from '../../features/FeatureDetailSheet';
import { useMapSelection } from '../../features/useMapSelection';
import { useLayerStatusText } from '../../layers/useLayerStatusText';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { returnToMap, Sheet } from '../../primitives/Sheet';
import { StateView } from '../../primitives/StateView';
import { FeatureGate } from '../../store/FeatureGate';
import { useValidPeriodText } from '../useValidPeriodText';
import { AreaSwatch } from './RiskLegend';

function OutlookDetails({ outlook, position }: { outlook: Schemas['Outlook']; position: LatLon }) {
  const dispatch = useAppDispatch();
  const isArchive = useAppSelector(selectIsArchive);
  const risks = findRisksAt(useAppSelector(selectRiskAreas), position);
  const periodText = useValidPeriodText(outlook.validFrom, outlook.expires);
  const credit = useAppSelector(selectOutlookCredit);

  function openTexts() {
    if (!isArchive) return router.push({ pathname: '/text', params: { type: 'outlook' } });
    dispatch(updateBulletinSearch({ type: 'outlook', date: outlook.issued?.slice(0, 10) ?? null }));
    router.push('/text/archive');
  }

  return (
    <>
      <Section title="At this point">
        {risks.length === 0 && <ListRow icon={MapTrifoldIcon} title="Outside the risk areas" />}
        {risks.map(({ name, meaning, color, hatching }) => (
          <ListRow
            key={name}
            leading={<AreaSwatch {...{ color, hatching }} size={24} />}
            title={name}
            subtitle={meaning}
          />
        ))}
      </Section>
      <Section footer={`Data: ${credit}`}>
        {periodText && <ListRow icon={ClockIcon} title="Valid" subtitle={periodText} />}
        <ListRow icon={ArticleIcon} title="Read the outlook texts" onPress={openTexts} />
      </Section>
    </>
  );
}

export function OutlookSheet({ position }: { position: LatLon | undefined }) {
  const outlook = useAppSelector(selectDisplayedOutlook);
  const statusText = useLayerStatusText(useAppSelector(selectOutlookStatus, shallowEqual));
  useMapSelection(position);
  return (
    <Sheet
      title={formatOutlookTitle(useAppSelector(selectOutlookKey))}
      subtitle={
        outlook?.issued && (
          <>
            Issued <ItemTime timeMs={Date.parse(outlook.issued)} />
          </>
        )
      }
      isPartial
    >
      <FeatureGate feature="outlook">
        {outlook && position ? (
          <OutlookDetails outlook={outlook} position={position} />
        ) : (
          <StateView
            icon={MapTrifoldIcon}
            title="No outlook on the map"
            message={
              statusText.color === 'caution' ? `${statusText.text}.` : 'Tap a risk area for its details.'
            }
            action={{ label: 'Back to the map', onPress: returnToMap }}
          />
        )}
      </FeatureGate>
    </Sheet>
  );
}
