import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectStations } from '@/state/sounding/slice';
import { useLaunchSlots, useSounding } from '@/state/sounding/useSounding';
import { useColors } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { Card } from '../primitives/Card';
import { Chip } from '../primitives/Chip';
import { Page } from '../primitives/Page';
import { StateView } from '../primitives/StateView';
import { formatStationName } from './formatting';
import { SoundingDetails } from './SoundingDetails';
import { FailureView, GapView, StoredCopyBanner } from './SoundingStates';
import { TimeStepper } from './TimeStepper';

const openStationPicker = () => router.push('/sounding/stations');

export function SoundingScreen() {
  const colors = useColors();
  const [selectedTimeMs, setSelectedTimeMs] = useState<number | null>(null);
  const { stationId, sounding, outgoingSounding, failure, isLoading, retry } = useSounding(selectedTimeMs);
  const timeMs = sounding ? Date.parse(sounding.time) : selectedTimeMs;
  const { slots } = useLaunchSlots(stationId, selectedTimeMs);
  const station = useAppSelector(selectStations).find(({ id }) => id === stationId);
  const visibleSounding = sounding ?? outgoingSounding;

  const renderState = () => {
    if (isLoading) return <StateView title="Loading the sounding" />;
    if (failure?.kind === 'gap' && stationId) {
      return (
        <GapView
          timeMs={timeMs}
          slots={slots}
          onSelectTime={setSelectedTimeMs}
          onChooseStation={openStationPicker}
        />
      );
    }
    if (failure) return <FailureView failure={failure} onRetry={retry} subject="this sounding" />;
    const action = { label: 'Choose a station', onPress: openStationPicker };
    return (
      <StateView
        icon={MapPinIcon}
        title="No station yet"
        message="Choose one, or pick a radar to get the nearest."
        action={action}
      />
    );
  };

  return (
    <Page
      title="Sounding"
      subtitle={station && formatStationName(station)}
      trailing={
        stationId && (
          <Chip
            icon={MapPinIcon}
            label={stationId}
            aria-label={`Station ${stationId}, choose another`}
            onPress={openStationPicker}
            style={{ backgroundColor: colors.surface }}
          />
        )
      }
    >
      <View style={styles.stack}>
        {stationId && (
          <TimeStepper stationId={stationId} timeMs={timeMs} slots={slots} onChange={setSelectedTimeMs} />
        )}
        {sounding && failure && <StoredCopyBanner failure={failure} onRetry={retry} />}
        {visibleSounding ? (
          <View aria-busy={isLoading}>
            <View style={[styles.details, isLoading && styles.outgoing]}>
              <SoundingDetails sounding={visibleSounding} slots={slots} />
            </View>
            {isLoading && (
              <ActivityIndicator
                aria-label="Loading the sounding"
                size="large"
                color={colors.accent}
                style={styles.spinner}
              />
            )}
          </View>
        ) : (
          <Card>{renderState()}</Card>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  details: { gap: SPACING.lg },
  // The charts stay in position during a step, so that the change between two launches is easy to see.
  outgoing: { opacity: 0.35 },
  spinner: { position: 'absolute', top: 160, alignSelf: 'center' },
});
