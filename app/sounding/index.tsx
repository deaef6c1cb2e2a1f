import { SoundingGate } from '@/ui/sounding/SoundingGate';
import { SoundingScreen } from '@/ui/sounding/SoundingScreen';

export default function SoundingRoute() {
  return (
    <SoundingGate>
      <SoundingScreen />
    </SoundingGate>
  );
}
