import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import type { SavedLocation } from '@/core/savedLocations/locations';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import {
  confirmDeletion,
  moveLocation,
  selectLastDeletedLocation,
  selectSavedLocations,
  undoDeletion,
} from '@/state/savedLocations/slice';
import { SPACING } from '@/theme/tokens';

import { Card } from '../primitives/Card';
import { Columns } from '../primitives/Columns';
import { Page } from '../primitives/Page';
import { StateView } from '../primitives/StateView';
import { UndoBar } from '../primitives/UndoBar';
import { WidgetSection } from '../widgets/preview/WidgetSection';
import { AddLocationButtons } from './AddLocationButtons';
import { LocationCard } from './LocationCard';

const UNDO_BAR_CLEARANCE = 84;

const renderLocation = ({ item }: { item: SavedLocation }) => <LocationCard location={item} />;

export function LocationsPage() {
  const dispatch = useAppDispatch();
  const locations = useAppSelector(selectSavedLocations);
  const deleted = useAppSelector(selectLastDeletedLocation);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useSafeAreaInsets().bottom + UNDO_BAR_CLEARANCE;
  useEffect(() => () => void dispatch(confirmDeletion()), [dispatch]);

  const list =
    locations.length === 0 ? (
      <Card isPadded={false}>
        <StateView
          icon={MapPinIcon}
          title="No saved locations"
          message="Save home, work or family to see their warnings at a glance, and when a storm will arrive."
        />
      </Card>
    ) : (
      <Sortable.Grid
        customHandle
        data={locations}
        renderItem={renderLocation}
        rowGap={SPACING.sm}
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        scrollableRef={scrollViewRef}
        onDragEnd={({ fromIndex, toIndex }) => dispatch(moveLocation({ fromIndex, toIndex }))}
      />
    );
  return (
    <>
      <Page title="Saved locations" isScrollable={false}>
        <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
          <Columns
            first={
              <>
                {list}
                <AddLocationButtons />
              </>
            }
            second={<WidgetSection />}
          />
        </Animated.ScrollView>
      </Page>
      {deleted && (
        <UndoBar
          key={deleted.id}
          message={`Deleted ${deleted.name}`}
          onUndo={() => dispatch(undoDeletion())}
          onTimeout={() => dispatch(confirmDeletion())}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs } });
