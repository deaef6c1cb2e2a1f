import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectSettings, type Settings, updateSettings } from '@/state/settings';

import { ChoiceRow } from '../primitives/ChoiceRow';
import { Columns } from '../primitives/Columns';
import { ListRow } from '../primitives/ListRow';
import { Page } from '../primitives/Page';
import { Section } from '../primitives/Section';
import { Toggle } from '../primitives/Toggle';
import { RadarDataSection } from '../radarOptions/RadarDataSection';
import { FrameCountRow } from './FrameCountRow';
import { COLOR_SCHEMES, MapSection } from './MapSection';

const LOOP_SPEEDS = [
  { value: 500, label: 'Slow' },
  { value: 250, label: 'Normal' },
  { value: 120, label: 'Fast' },
];
const UNIT_SYSTEMS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;
const UNIT_EXAMPLES = { imperial: 'mi, ft, mph, °F, in', metric: 'km, m, m/s, °C, mm' };
const TIME_DISPLAYS = [
  { value: 'local', label: 'Local time' },
  { value: 'utc', label: 'UTC' },
] as const;
const APPEARANCES = [{ value: 'system', label: 'System' }, ...COLOR_SCHEMES] as const;

export function SettingsPage() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const bindSetting = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]) => dispatch(updateSettings({ [key]: value })),
  });
  return (
    <Page title="Settings">
      <Columns
        first={
          <>
            <Section title="Radar">
              <FrameCountRow />
              <ChoiceRow
                label="Loop speed"
                icon={GaugeIcon}
                options={LOOP_SPEEDS}
                {...bindSetting('loopMs')}
              />
              <ListRow
                title="Smoothing"
                subtitle="Blends neighboring gates. Inspector values stay exact."
                icon={DropIcon}
                control={<Toggle label="Smoothing" {...bindSetting('smoothing')} />}
              />
            </Section>
            <RadarDataSection />
          </>
        }
        second={
          <>
            <MapSection />
            <Section title="Display">
              <ChoiceRow
                label="Units"
                subtitle={UNIT_EXAMPLES[settings.units]}
                icon={RulerIcon}
                options={UNIT_SYSTEMS}
                {...bindSetting('units')}
              />
              <ChoiceRow
                label="Time"
                icon={ClockIcon}
                options={TIME_DISPLAYS}
                {...bindSetting('timeDisplay')}
              />
              <ChoiceRow
                label="Appearance"
                icon={CircleHalfIcon}
                options={APPEARANCES}
                {...bindSetting('appearance')}
              />
            </Section>
          </>
        }
      />
    </Page>
  );
}
