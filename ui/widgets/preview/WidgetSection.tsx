import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CURRENT_LOCATION_ID } from '@/core/widgets/types';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import {
  selectPreviewLocationId,
  selectSavedLocations,
  setPreviewLocation,
} from '@/state/savedLocations/slice';
import { SPACING } from '@/theme/tokens';

import { Card } from '../../primitives/Card';
import { ChipGroup, type ChipOption } from '../../primitives/ChipGroup';
import { Text } from '../../primitives/Text';
import { type PreviewKind, WidgetPreview } from './WidgetPreview';

const IS_ANDROID = Platform.OS === 'android';

const KIND_OPTIONS: ChipOption<PreviewKind>[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
];
const APPLE_KIND_OPTIONS: ChipOption<PreviewKind>[] = [
  ...KIND_OPTIONS,
  { value: 'lockScreen', label: 'Lock Screen' },
  { value: 'watch', label: 'Watch' },
];

function listSteps(kind: PreviewKind): string[] {
  if (IS_ANDROID) {
    return [
      'Touch and hold your home screen, then tap Widgets.',
      'Drag Couplet’s Radar widget into place and choose its location.',
      'Touch and hold the widget to resize it or change the location.',
    ];
  }
  if (kind === 'watch') {
    return [
      'Install Couplet from the Watch app on your iPhone.',
      'Choose the location that it shows above.',
      'For a complication, touch and hold your watch face, then tap Edit.',
    ];
  }
  return [
    kind === 'lockScreen'
      ? 'Touch and hold your Lock Screen, tap Customize, and add Couplet.'
      : 'Touch and hold your Home Screen, tap Edit, then Add Widget, and pick Couplet.',
    'Edit the widget to choose its location.',
    'Tap it once to load its radar.',
  ];
}

export function WidgetSection() {
  const dispatch = useAppDispatch();
  const locations = useAppSelector(selectSavedLocations);
  const locationId = useAppSelector(selectPreviewLocationId);
  const [kind, setKind] = useState<PreviewKind>('medium');
  const locationOptions = [
    { value: CURRENT_LOCATION_ID, label: 'Current location', icon: NavigationArrowIcon },
    ...locations.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" color="textSecondary" style={styles.heading}>
        Widgets
      </Text>
      <Card>
        <WidgetPreview kind={kind} locationId={locationId} />
        <ChipGroup
          label="Widget size"
          options={IS_ANDROID ? KIND_OPTIONS : APPLE_KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        {locations.length > 0 && (
          <>
            <Text variant="label">Location</Text>
            <ChipGroup
              label="Widget location"
              options={locationOptions}
              value={locationId}
              onChange={(id) => dispatch(setPreviewLocation(id))}
            />
          </>
        )}
        <Text variant="label">How to add it</Text>
        {listSteps(kind).map((step, index) => (
          <View key={step} style={styles.step}>
            <Text variant="captionStrong" color="accent">
              {index + 1}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.stepText}>
              {step}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.heading}>
        Your phone decides how often widgets update. Don’t rely on one as your only source of warnings.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { paddingHorizontal: SPACING.sm },
  step: { flexDirection: 'row', gap: SPACING.md, marginTop: -SPACING.xs },
  stepText: { flex: 1 },
});
