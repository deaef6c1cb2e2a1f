import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { hasTilts } from '@/core/radar/products';
import { getPolarPosition } from '@/core/radar/sampling';
import { useAppSelector } from '@/state/hooks';
import { selectDisplayedScan } from '@/state/radar/selectors';
import { selectIsDataSaverOn, selectIsStormRelative } from '@/state/radarOptions/selectors';
import { selectSite } from '@/state/sites/slice';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Chip } from '../primitives/Chip';
import { Text } from '../primitives/Text';
import { ProductCaption } from '../radar/ProductCaption';
import { useMotionText } from '../radarOptions/useMotionText';
import { BeamStats } from './BeamStats';
import { GateNotice, GateValue } from './GateValue';
import { MomentStats } from './MomentStats';
import { VerticalProfile } from './VerticalProfile';

/** The map's chips are hidden while inspecting, so the options that alter a value are repeated here. */
function OptionNotes() {
  const { title, detail } = useMotionText();
  const notes = [
    useAppSelector(selectIsStormRelative) && `${title} · ${detail}`,
    useAppSelector(selectIsDataSaverOn) && 'Data saver is on: gates are merged.',
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {notes.join('\n')}
    </Text>
  );
}

/** `children` go above the profile's button, which is needed less often. An open profile goes above them. */
export function RadarReadouts({ position, children }: { position: LatLon; children: ReactNode }) {
  const site = useAppSelector(selectSite);
  const scan = useAppSelector(selectDisplayedScan);
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const polar = site && getPolarPosition(site, position);
  const sweep = scan && hasTilts(scan.productCode) ? scan : undefined;
  const isProfileShown = sweep && isProfileOpen;
  return (
    <>
      <View accessible testID="inspector-value" style={styles.headline}>
        <ProductCaption />
        {scan && polar ? <GateValue scan={scan} position={polar} /> : <GateNotice text="No radar data" />}
      </View>
      <OptionNotes />
      {site && polar && !isProfileShown && <BeamStats site={site} position={polar} />}
      {sweep && polar && !isProfileShown && <MomentStats scan={sweep} position={polar} />}
      {site && polar && isProfileShown && <VerticalProfile site={site} scan={sweep} position={polar} />}
      {!isProfileShown && children}
      {sweep && (
        <Chip
          icon={ChartLineIcon}
          label={isProfileOpen ? 'Hide vertical profile' : 'Load vertical profile'}
          trailingIcon={isProfileOpen ? CaretUpIcon : CaretDownIcon}
          accessibilityHint={isProfileOpen ? undefined : 'Downloads one frame for each tilt'}
          onPress={() => setIsProfileOpen(!isProfileOpen)}
        />
      )}
      {isProfileShown && children}
    </>
  );
}

const styles = StyleSheet.create({ headline: { marginRight: MIN_TOUCH_SIZE, marginBottom: -SPACING.xs } });
