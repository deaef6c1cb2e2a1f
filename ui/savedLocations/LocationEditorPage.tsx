import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCoordinates } from '@/core/geo/coordinates';
import type { LatLon } from '@/core/geo/greatCircle';
import { locationFormSchema, MAX_NAME_LENGTH } from '@/core/savedLocations/locations';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { addLocation, selectSavedLocation, updateLocation } from '@/state/savedLocations/slice';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Button } from '../primitives/Button';
import { FormField } from '../primitives/FormField';
import { Page } from '../primitives/Page';
import { useDiscardGuard } from '../primitives/useDiscardGuard';
import { useIsShortWindow } from '../primitives/useIsShortWindow';
import { useLayerDependencies } from '../snapshot/useLayerDependencies';
import { findDefaultName } from './findDefaultName';
import { PinPicker } from './PinPicker';

/** Edits the location with `id`, or adds one. The field and Save are at the top, clear of the keyboard. */
export function LocationEditorPage({ id }: { id?: string }) {
  const dispatch = useAppDispatch();
  const dependencies = useLayerDependencies();
  const location = useAppSelector((state) => selectSavedLocation(state, id));
  const isShort = useIsShortWindow();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const [position, setPosition] = useState<LatLon | null>(location ?? null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: { name: location?.name ?? '' },
  });
  const { discardDialog, releaseGuard } = useDiscardGuard(formState.isDirty);

  // The name of a new location follows the pin until the user types one.
  const suggestName = useEffectEvent((name: string) => !location && !formState.isDirty && reset({ name }));
  useEffect(() => {
    if (position) void findDefaultName(dependencies, position).then(suggestName);
  }, [dependencies, position]);

  const saveLocation = handleSubmit(({ name }) => {
    if (!position) return;
    const fields = { name, lat: position.lat, lon: position.lon };
    dispatch(
      location
        ? updateLocation({ ...fields, id: location.id })
        : addLocation({ ...fields, id: dependencies.services.createUuid() }),
    );
    releaseGuard();
    router.back();
  });

  return (
    <Page
      title={location ? 'Edit location' : 'Drop a pin'}
      isScrollable={false}
      trailing={<Button label="Save" disabled={!position} onPress={saveLocation} style={styles.save} />}
    >
      <View style={[styles.editor, isShort && styles.row, { paddingBottom }]}>
        <View style={isShort && styles.sideField}>
          <FormField
            control={control}
            name="name"
            label="Name"
            characterLimit={MAX_NAME_LENGTH}
            hint={`Drag the map to move the pin${position ? ` · ${formatCoordinates(position, 2)}` : ''}`}
            autoCapitalize="words"
            enterKeyHint="done"
          />
        </View>
        <PinPicker initialPosition={location ?? null} onChange={setPosition} />
      </View>
      {discardDialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { minHeight: MIN_TOUCH_SIZE },
  editor: { flex: 1, gap: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  row: { flexDirection: 'row' },
  sideField: { width: '36%' },
});
