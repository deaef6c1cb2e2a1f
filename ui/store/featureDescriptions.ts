import type { Icon } from 'phosphor-react-native';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { CirclesThreeIcon } from 'phosphor-react-native/src/icons/CirclesThree';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { GridNineIcon } from 'phosphor-react-native/src/icons/GridNine';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import type { Feature } from '@/core/billing/entitlement';

export interface FeatureDescription {
  title: string;
  summary: string;
  icon: Icon;
}

export const FEATURE_DESCRIPTIONS: Record<Feature, FeatureDescription> = {
  lightning: { title: 'Lightning', summary: 'Strikes that follow the loop', icon: LightningIcon },
  statement: {
    title: 'Special statements',
    summary: 'Strong storms below warning level',
    icon: ChatTextIcon,
  },
  satellite: { title: 'Satellite', summary: 'Visible, infrared, water vapor', icon: GlobeHemisphereWestIcon },
  mosaic: { title: 'Radar mosaic', summary: 'Every US radar in one picture', icon: GridNineIcon },
  analysis: { title: 'Analysis', summary: 'Temperature, dewpoint, wind, CAPE', icon: ThermometerSimpleIcon },
  model: { title: 'Forecast models', summary: 'HRRR, RAP, RRFS, GFS, ECMWF', icon: ChartLineIcon },
  observation: { title: 'Observations', summary: 'Surface station plots', icon: WindIcon },
  probability: { title: 'Probability of severe', summary: 'Hail, wind, tornado', icon: TargetIcon },
  contour: {
    title: 'Hail and rotation',
    summary: 'Contours and swaths, 30 days back',
    icon: CirclesThreeIcon,
  },
  sounding: { title: 'Soundings', summary: 'Skew-T, hodograph, indices', icon: WaveSineIcon },
  thirdProvider: { title: 'Third radar provider', summary: 'Iowa State University', icon: BroadcastIcon },
};
