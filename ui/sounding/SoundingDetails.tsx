import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { memo } from 'react';

import type { LaunchSlot } from '@/core/sounding/launches';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import type { ParcelKind, Sounding } from '@/state/sounding/endpoints';
import { updateSoundingState } from '@/state/sounding/slice';
import { type PreviousLaunch, usePreviousLaunch } from '@/state/sounding/useSounding';

import { Banner } from '../primitives/Banner';
import { ChipGroup } from '../primitives/ChipGroup';
import { Columns } from '../primitives/Columns';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Text } from '../primitives/Text';
import { Toggle } from '../primitives/Toggle';
import { useCursor } from './chart/cursor';
import { formatLaunchTime, PARCEL_NAMES } from './formatting';
import { HodographCard } from './hodograph/HodographCard';
import { IndexCard } from './indices/IndexCard';
import { createIndexGroups } from './indices/indexGroups';
import { SkewTCard } from './skewT/SkewTCard';

// The server computes no CAPE for a profile that ends below this level.
const CAPE_REQUIRED_TOP_HPA = 300;
const MOTION_CELL_WIDTH = 124;
const PARCEL_OPTIONS = Object.entries(PARCEL_NAMES).map(([value, label]) => ({
  value: value as ParcelKind,
  label,
}));

function EarlyEndNotice({ sounding: { levels, parcels } }: { sounding: Sounding }) {
  const topHpa = Math.min(
    ...levels.filter((level) => level.temperatureC !== null).map((level) => level.pressureHpa),
  );
  const isShallow = topHpa > CAPE_REQUIRED_TOP_HPA;
  if (!Number.isFinite(topHpa) || !(isShallow || parcels.mostUnstable?.isTruncated)) return null;
  const message = isShallow
    ? 'Values that need higher levels show as a dash.'
    : 'The updraft goes higher, so values with ≥ are minimums.';
  return (
    <Banner icon={WarningIcon} title={`This sounding ends at ${Math.round(topHpa)} hPa`} message={message} />
  );
}

function ComparisonToggle({ previous: { timeMs, hasFailed } }: { previous: PreviousLaunch }) {
  const dispatch = useAppDispatch();
  const isComparing = useAppSelector((state) => state.sounding.isComparing);
  const subtitle = timeMs === null ? 'No earlier launch is listed' : formatLaunchTime(timeMs);
  const title = 'Overlay the previous launch';
  const setComparing = (value: boolean) => dispatch(updateSoundingState({ isComparing: value }));
  return (
    <Section>
      <ListRow
        title={title}
        subtitle={hasFailed ? `${subtitle} could not be loaded` : subtitle}
        subtitleColor={hasFailed ? 'danger' : 'textSecondary'}
        control={<Toggle label={title} value={isComparing} onChange={setComparing} />}
      />
    </Section>
  );
}

interface SoundingDetailsProps {
  sounding: Sounding;
  slots: LaunchSlot[] | null;
}

export const SoundingDetails = memo(function SoundingDetails({ sounding, slots }: SoundingDetailsProps) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const parcelKind = useAppSelector((state) => state.sounding.parcelKind);
  const previous = usePreviousLaunch(sounding, slots);
  const cursor = useCursor(sounding.levels);
  const groups = createIndexGroups(sounding, parcelKind, units);
  const chartProps = { sounding, previous: previous.sounding, cursor };
  const setParcelKind = (value: ParcelKind) => dispatch(updateSoundingState({ parcelKind: value }));
  return (
    <>
      <Columns
        first={
          <>
            <SkewTCard {...chartProps} parcelKind={parcelKind} />
            <IndexCard title="Parcel" entries={groups.parcel}>
              <ChipGroup
                label="Parcel"
                options={PARCEL_OPTIONS}
                value={parcelKind}
                onChange={setParcelKind}
              />
            </IndexCard>
            <EarlyEndNotice sounding={sounding} />
            <ComparisonToggle previous={previous} />
          </>
        }
        second={
          <>
            <HodographCard {...chartProps} />
            <IndexCard title="Shear and helicity" entries={groups.shear} />
            <IndexCard title="Storm motion" entries={groups.motion} minCellWidth={MOTION_CELL_WIDTH} />
            <IndexCard title="Composite parameters" entries={groups.composites} />
            <IndexCard title="Temperature and moisture" entries={groups.environment} />
          </>
        }
      />
      <Text variant="caption" color="textSecondary">
        Tap a value for its meaning. Heights are above ground and barbs are in knots. Source:{' '}
        {sounding.providerName}.
      </Text>
    </>
  );
});
