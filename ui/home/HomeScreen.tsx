import { router } from 'expo-router';
import { View } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectMapStyle } from '@/state/settings';
import { ColorSchemeContext } from '@/theme/ThemeContext';

import { AlertBanners, AlertCountButton } from '../alerts/slots';
import { FeatureStatusChips } from '../features/slots';
import { GridStatusChips } from '../grids/slots';
import { LocateButton, LocationBanners } from '../location/slots';
import { HomeMap } from '../map/HomeMap';
import { Button } from '../primitives/Button';
import { PickRadarHint } from '../sites/slots';

const INSETS = { top: 120, right: 24, bottom: 260, left: 24 };

export function HomeScreen() {
  return (
    <ColorSchemeContext value={useAppSelector(selectMapStyle)}>
      <View style={{ flex: 1, backgroundColor: '#0A111E' }}>
        <HomeMap insets={INSETS} />
        <View
          style={{ position: 'absolute', top: 12, left: 12, right: 12, gap: 8, alignItems: 'flex-start' }}
        >
          <AlertCountButton />
          <AlertBanners />
          <LocationBanners />
          <PickRadarHint />
          <GridStatusChips />
          <FeatureStatusChips />
        </View>
        <View style={{ position: 'absolute', bottom: 12, left: 12, flexDirection: 'row', gap: 8 }}>
          <Button label="Layers" onPress={() => router.push('/layers')} />
          <Button label="Tools" onPress={() => router.push('/tools')} />
          <Button label="More" onPress={() => router.push('/more')} />
          <LocateButton />
        </View>
      </View>
    </ColorSchemeContext>
  );
}
