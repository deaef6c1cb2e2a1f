import { StationPickerScreen } from '@/ui/sounding/StationPickerScreen';
import { PageGate } from '@/ui/store/PageGate';

export default function SoundingStationsRoute() {
  return (
    <PageGate feature="sounding" title="Sounding">
      <StationPickerScreen />
    </PageGate>
  );
}
