import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CURRENT_LOCATION_ID } from '@/core/widgets/types';
import { useAppSelector } from '@/state/hooks';
import { selectSavedLocations } from '@/state/savedLocations/slice';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { Glyph } from '../../primitives/Glyph';
import { IconButton } from '../../primitives/IconButton';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { TitleBar } from '../../primitives/TitleBar';

interface WidgetConfigurationScreenProps {
  initialLocationId: string;
  onSave: (locationId: string) => Promise<void>;
  onCancel: () => void;
}

/** Android shows it in an activity of its own, without the router, when a widget is added or reconfigured. */
export function WidgetConfigurationScreen({
  initialLocationId,
  onSave,
  onCancel,
}: WidgetConfigurationScreenProps) {
  const styles = useStyles();
  const locations = useAppSelector(selectSavedLocations);
  const [locationId, setLocationId] = useState(
    locations.find(({ id }) => id === initialLocationId)?.id ?? CURRENT_LOCATION_ID,
  );
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const options = [
    { id: CURRENT_LOCATION_ID, name: 'Current location', icon: NavigationArrowIcon },
    ...locations.map(({ id, name }) => ({ id, name, icon: MapPinIcon })),
  ];

  function saveChoice() {
    setStatus('saving');
    onSave(locationId).catch(() => setStatus('failed'));
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <TitleBar
          title="Radar widget"
          trailing={<IconButton icon={XIcon} label="Cancel" onPress={onCancel} />}
        />
        <Section title="Location" footer="To add places, open Couplet, then More, then Saved locations.">
          {options.map(({ id, name, icon }) => (
            <ListRow
              key={id}
              title={name}
              icon={icon}
              isSelected={id === locationId}
              accessory={
                id === locationId ? (
                  <Glyph icon={CheckCircleIcon} color="accent" weight="fill" />
                ) : (
                  <Glyph icon={CircleIcon} color="textSecondary" />
                )
              }
              onPress={() => setLocationId(id)}
            />
          ))}
        </Section>
      </ScrollView>
      {status === 'failed' && (
        <Banner icon={WarningCircleIcon} tone="danger" title="Can’t set up the widget" message="Try again." />
      )}
      <Button
        label="Save"
        isBusy={status === 'saving'}
        disabled={status === 'saving'}
        onPress={saveChoice}
        style={styles.save}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.lg, padding: SPACING.gutter },
  save: { margin: SPACING.gutter },
}));
