import type { Icon } from 'phosphor-react-native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArticleIcon } from 'phosphor-react-native/src/icons/Article';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CellSignalFullIcon } from 'phosphor-react-native/src/icons/CellSignalFull';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { CirclesThreeIcon } from 'phosphor-react-native/src/icons/CirclesThree';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { GridNineIcon } from 'phosphor-react-native/src/icons/GridNine';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { MapPinLineIcon } from 'phosphor-react-native/src/icons/MapPinLine';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { RoadHorizonIcon } from 'phosphor-react-native/src/icons/RoadHorizon';
import { SquareSplitVerticalIcon } from 'phosphor-react-native/src/icons/SquareSplitVertical';
import { SwatchesIcon } from 'phosphor-react-native/src/icons/Swatches';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import { WaveSineIcon } from 'phosphor-react-native/src/icons/WaveSine';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import { type Feature, getRequiredTier, type Tier } from '@/core/billing/entitlement';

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
  textProducts: { title: 'Text products', summary: 'Discussions, statements, outlooks', icon: ArticleIcon },
  outlook: { title: 'Outlooks', summary: 'Severe, fire and excessive rainfall', icon: MapTrifoldIcon },
  discussion: {
    title: 'Mesoscale discussions',
    summary: 'Where a watch may be needed',
    icon: ChatsCircleIcon,
  },
  stormReport: { title: 'Storm reports', summary: 'Tornado, hail, wind and flood', icon: MapPinLineIcon },
  multiPane: { title: 'Multi-pane', summary: 'Products side by side', icon: SquareSplitVerticalIcon },
  radarPalettes: { title: 'Custom radar palettes', summary: 'Edit, import and export', icon: PaletteIcon },
  archive: { title: 'Radar archive', summary: '30 years of scans', icon: ClockCounterClockwiseIcon },
  bulletinArchive: { title: 'Bulletin archive', summary: '20 years of forecast text', icon: ArchiveIcon },
  layerPalettes: {
    title: 'Custom layer palettes',
    summary: 'Satellite, mosaic, analysis, models',
    icon: SwatchesIcon,
  },
  richBaseMaps: {
    title: 'More base maps',
    summary: 'Satellite imagery and detailed roads',
    icon: RoadHorizonIcon,
  },
  push: { title: 'Instant updates', summary: 'Scans and warnings as they arrive', icon: CellSignalFullIcon },
  deviceSharing: { title: 'Five devices', summary: 'One subscription on iOS and Android', icon: DevicesIcon },
};

const HIGHLIGHTS: Feature[] = [
  'lightning',
  'multiPane',
  'outlook',
  'stormReport',
  'satellite',
  'model',
  'sounding',
  'archive',
];

/** The few features that advertise `tier`. */
export function listHighlights(tier: Tier, excluded?: Feature): FeatureDescription[] {
  return HIGHLIGHTS.filter((feature) => feature !== excluded && getRequiredTier(feature) === tier).map(
    (feature) => FEATURE_DESCRIPTIONS[feature],
  );
}
