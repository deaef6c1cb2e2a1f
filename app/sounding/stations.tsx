import { SoundingGate } from '@/ui/sounding/SoundingGate';
import { StationPickerScreen } from '@/ui/sounding/StationPickerScreen';

export default function SoundingStationsRoute() {
  return (
    <SoundingGate>
      <StationPickerScreen />
    </SoundingGate>
  );
}
