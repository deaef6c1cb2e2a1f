import type { Icon } from 'phosphor-react-native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { RoadHorizonIcon } from 'phosphor-react-native/src/icons/RoadHorizon';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { type BaseMap, selectBaseMap, selectSettings, updateSettings } from '@/state/settings';

import { ChoiceRow } from '../primitives/ChoiceRow';
import { Glyph } from '../primitives/Glyph';
import { Section } from '../primitives/Section';
import { GatedRow } from '../store/GatedRow';

export const COLOR_SCHEMES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

const BASE_MAPS: { id: BaseMap; title: string; subtitle: string; icon: Icon }[] = [
  { id: 'standard', title: 'Standard', subtitle: 'Built in, and works offline', icon: MapTrifoldIcon },
  { id: 'satellite', title: 'Satellite', subtitle: 'Imagery of the ground', icon: GlobeHemisphereWestIcon },
  {
    id: 'transportation',
    title: 'Transportation',
    subtitle: 'Secondary roads and route shields in the US',
    icon: RoadHorizonIcon,
  },
];

const PRIVACY_NOTE =
  'Satellite and Transportation download the area on screen from Couplet’s server, which can therefore ' +
  'tell where you are looking to within a few miles. It keeps no record of who asked. ' +
  'Areas that you have viewed are saved for offline use.';

export function MapSection() {
  const dispatch = useAppDispatch();
  const { mapStyle, baseMap: chosenId } = useAppSelector(selectSettings);
  const activeId = useAppSelector(selectBaseMap);
  return (
    <Section title="Map" footer={PRIVACY_NOTE}>
      {BASE_MAPS.map(({ id, subtitle, ...row }) => (
        <GatedRow
          key={id}
          {...row}
          subtitle={id === chosenId && id !== activeId ? 'Your choice, now locked' : subtitle}
          feature={id === 'standard' ? undefined : 'richBaseMaps'}
          isSelected={id === activeId}
          accessory={
            id === activeId ? <Glyph icon={CheckIcon} size={18} color="accent" weight="bold" /> : <View />
          }
          onPress={() => dispatch(updateSettings({ baseMap: id }))}
        />
      ))}
      <ChoiceRow
        label="Map style"
        subtitle={activeId === 'satellite' ? 'Satellite is always dark.' : undefined}
        icon={MoonIcon}
        options={COLOR_SCHEMES}
        value={mapStyle}
        onChange={(style) => dispatch(updateSettings({ mapStyle: style }))}
      />
    </Section>
  );
}
