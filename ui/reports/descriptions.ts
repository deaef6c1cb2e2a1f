import type { Icon } from 'phosphor-react-native';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { CirclesThreeIcon } from 'phosphor-react-native/src/icons/CirclesThree';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudArrowDownIcon } from 'phosphor-react-native/src/icons/CloudArrowDown';
import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { TornadoIcon } from 'phosphor-react-native/src/icons/Tornado';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import { formatHailSize, HAIL_SIZES } from '@/core/reports/magnitudes';
import type { ReportTarget } from '@/core/reports/rules';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '@/core/units';
import type { ReportDraft, SpotterReportType } from '@/state/reports/types';

export const DESTINATION_ICONS: Record<ReportTarget, Icon> = {
  spotter: BinocularsIcon,
  crowd: UsersThreeIcon,
};

export const SPOTTER_TYPES: Record<SpotterReportType, { name: string; icon: Icon }> = {
  tornado: { name: 'Tornado', icon: TornadoIcon },
  funnelCloud: { name: 'Funnel cloud', icon: FunnelIcon },
  wallCloud: { name: 'Wall cloud', icon: CloudArrowDownIcon },
  rotation: { name: 'Rotation', icon: ArrowsClockwiseIcon },
  hail: { name: 'Hail', icon: CirclesThreeIcon },
  wind: { name: 'Wind', icon: WindIcon },
  flashFlood: { name: 'Flash flood', icon: WavesIcon },
  flood: { name: 'Flood', icon: DropIcon },
  other: { name: 'Other', icon: CloudWarningIcon },
};

/** mPING can add or rename a category, so icons are matched by word. */
const CATEGORY_ICONS: [RegExp, Icon][] = [
  [/^test/i, FlaskIcon],
  [/^none/i, CloudSlashIcon],
  [/rain|snow/i, CloudRainIcon],
  [/hail/i, CirclesThreeIcon],
  [/tornado/i, TornadoIcon],
  [/wind|damage/i, WindIcon],
  [/flood/i, WavesIcon],
  [/visibility/i, CloudFogIcon],
];

export function getCategoryIcon(category: string): Icon {
  return CATEGORY_ICONS.find(([pattern]) => pattern.test(category))?.[1] ?? CloudIcon;
}

export interface ReportDescription {
  title: string;
  detail: string;
  icon: Icon;
}

export function describeReport({ content, crowdNames }: ReportDraft, units: UnitSystem): ReportDescription {
  if (content.target === 'crowd') {
    const { category = '', option = '' } = crowdNames ?? {};
    return { title: option, detail: option === category ? '' : category, icon: getCategoryIcon(category) };
  }
  const { name, icon } = SPOTTER_TYPES[content.type];
  const { hailSizeMm, windSpeedMps } = content;
  const facts = [
    hailSizeMm && HAIL_SIZES.find(({ sizeMm }) => sizeMm === hailSizeMm)?.name,
    hailSizeMm && formatHailSize(hailSizeMm, units),
    windSpeedMps && formatValueWithUnit(windSpeedMps, QUANTITIES.speed[units]),
    windSpeedMps && (content.isWindMeasured ? 'Measured' : 'Estimated'),
    content.hasDamage && 'Damage',
    content.hasInjury && 'Injuries',
  ];
  return { title: name, detail: facts.filter(Boolean).join(' · '), icon };
}
