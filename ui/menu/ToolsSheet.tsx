import { router } from 'expo-router';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { inspectMapCenter } from '@/state/map';
import { selectPaneCount } from '@/state/panes/slice';

import { ArchiveToolRow } from '../archive/ArchiveToolRow';
import { PaneToolRow } from '../panes/PaneToolRow';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { returnToMap, Sheet } from '../primitives/Sheet';
import { ShareToolRow } from '../share/ShareToolRow';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { GatedRow } from '../store/GatedRow';
import { DistanceToolRow } from '../tracks/distance/DistanceToolRow';

export function ToolsSheet() {
  const dispatch = useAppDispatch();
  const hasPanes = useAppSelector(selectPaneCount) > 1;
  const { title, summary, icon } = FEATURE_DESCRIPTIONS.sounding;
  return (
    <Sheet title="Tools">
      <Section>
        <ListRow
          title="Inspector"
          subtitle="Or press and hold the map"
          icon={CrosshairIcon}
          onPress={() => {
            dispatch(inspectMapCenter());
            returnToMap();
          }}
        />
        {!hasPanes && <DistanceToolRow />}
        {!hasPanes && <PaneToolRow />}
        <ArchiveToolRow />
        <GatedRow
          feature="sounding"
          title={title}
          subtitle={summary}
          icon={icon}
          onPress={() => router.replace('/sounding')}
        />
        <ShareToolRow />
      </Section>
    </Sheet>
  );
}
