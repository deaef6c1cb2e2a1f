import { SoundingScreen } from '@/ui/sounding/SoundingScreen';
import { PageGate } from '@/ui/store/PageGate';

export default function SoundingRoute() {
  return (
    <PageGate feature="sounding" title="Sounding">
      <SoundingScreen />
    </PageGate>
  );
}
