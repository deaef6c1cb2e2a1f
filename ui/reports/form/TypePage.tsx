import { router } from 'expo-router';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';

import { DESTINATION_NAMES, type ReportTarget } from '@/core/reports/rules';
import { useAppStore } from '@/state/hooks';
import { selectUserPosition } from '@/state/location/slice';

import { Columns } from '../../primitives/Columns';
import { Glyph } from '../../primitives/Glyph';
import { IconButton } from '../../primitives/IconButton';
import { Page } from '../../primitives/Page';
import { useIsWideLayout } from '../../primitives/useIsWideLayout';
import { useHost } from '../../root/HostContext';
import { DESTINATION_ICONS } from '../descriptions';
import type { ReportValues } from './schema';
import { Tile, TileGrid } from './Tiles';
import { CrowdTypes, SpotterTypes } from './TypeChoices';
import { useReportForm } from './useReportForm';

const DESTINATION_SUMMARIES: [ReportTarget, string][] = [
  ['spotter', 'Severe weather'],
  ['crowd', 'Research, no sign-in'],
];

export function TypePage() {
  const { services } = useHost();
  const isWide = useIsWideLayout();
  const store = useAppStore();
  const { form, values, setValues } = useReportForm();
  // The time and position are those of the sighting, however long the details then take.
  function chooseType(choice: Partial<ReportValues>) {
    const position = values.isPin ? values.position : selectUserPosition(store.getState());
    form.reset({ ...values, ...choice, hasType: true, timeMs: services.getTime(), minutesAgo: 0, position });
    router.push('/report/details');
  }
  const historyButton = (
    <IconButton
      icon={ClockCounterClockwiseIcon}
      label="Report history"
      onPress={() => router.push('/report/history')}
    />
  );
  return (
    <Page title="New report" trailing={historyButton}>
      <Columns
        widthRatio={2.5}
        first={
          <TileGrid isRadioGroup title="Send to" columnCount={isWide ? 1 : 2}>
            {DESTINATION_SUMMARIES.map(([target, summary]) => (
              <Tile
                key={target}
                title={DESTINATION_NAMES[target]}
                detail={summary}
                isSelected={target === values.target}
                symbol={
                  <Glyph
                    icon={DESTINATION_ICONS[target]}
                    size={26}
                    color="accent"
                    weight={target === values.target ? 'fill' : 'regular'}
                  />
                }
                onPress={() => setValues({ target, hasType: false })}
              />
            ))}
          </TileGrid>
        }
        second={
          values.target === 'spotter' ? (
            <SpotterTypes onChoose={chooseType} />
          ) : (
            <CrowdTypes onChoose={chooseType} />
          )
        }
      />
    </Page>
  );
}
