import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectStations } from '@/state/sounding/slice';
import { useLaunchTime, useSounding } from '@/state/sounding/useSounding';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { Chip } from '../primitives/Chip';
import { Page } from '../primitives/Page';
import { formatStationName } from './formatting';
import { LaunchPicker } from './LaunchPicker';
import { SoundingBody } from './SoundingBody';
import { TimeStepper } from './TimeStepper';

// The width, at the standard text size, from which the title bar has room for the stepper.
const MIN_INLINE_STEPPER_WIDTH = 720;

const openStationPicker = () => router.push('/sounding/stations');

export function SoundingScreen() {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { timeMs: selectedTimeMs, isPending, slots, setTime } = useLaunchTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const result = useSounding(selectedTimeMs, isPending);
  const { stationId, sounding } = result;
  const station = useAppSelector(selectStations).find(({ id }) => id === stationId);
  const timeMs = sounding ? Date.parse(sounding.time) : selectedTimeMs;
  const isStepperInline = width / fontScale >= MIN_INLINE_STEPPER_WIDTH;
  const selectTime = (value: number | null) => {
    setIsPickerOpen(false);
    setTime(value);
  };
  const stepper = stationId && (
    <TimeStepper
      timeMs={timeMs}
      slots={slots}
      onOpenPicker={() => setIsPickerOpen(true)}
      onChange={selectTime}
    />
  );
  const controls = stationId && (
    <>
      {isStepperInline && stepper}
      <Chip
        icon={MapPinIcon}
        label={stationId}
        aria-label={`Station ${stationId}, choose another`}
        onPress={openStationPicker}
        style={styles.station}
      />
    </>
  );
  return (
    <Page title="Sounding" subtitle={station && formatStationName(station)} trailing={controls}>
      <View style={styles.stack}>
        {!isStepperInline && stepper}
        {stationId && isPickerOpen && (
          <LaunchPicker
            stationId={stationId}
            timeMs={timeMs}
            onChange={selectTime}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
        <SoundingBody
          result={result}
          timeMs={timeMs}
          slots={slots}
          onSelectTime={selectTime}
          onChooseStation={openStationPicker}
        />
      </View>
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { flexGrow: 1, gap: SPACING.md },
  station: { backgroundColor: colors.surface },
}));
