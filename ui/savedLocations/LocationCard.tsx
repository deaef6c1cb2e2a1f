import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { SavedLocation } from '@/core/savedLocations/locations';
import { formatSiteId } from '@/core/sites/sites';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectBestSite } from '@/state/savedLocations/selectors';
import { showLocation } from '@/state/savedLocations/showLocation';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Card } from '../primitives/Card';
import { Glyph } from '../primitives/Glyph';
import { IconButton } from '../primitives/IconButton';
import { returnToMap } from '../primitives/Sheet';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { LocationActions } from './LocationActions';
import { LocationWarnings } from './LocationWarnings';

const MIN_ROW_HEIGHT = 64;

export function LocationCard({ location }: { location: SavedLocation }) {
  const dispatch = useAppDispatch();
  const site = useAppSelector((state) => selectBestSite(state, location));
  const [isExpanded, setIsExpanded] = useState(false);

  function openOnMap() {
    dispatch(showLocation(location));
    returnToMap();
  }

  return (
    <Card isPadded={false} testID="saved-location">
      <View style={styles.row}>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Glyph icon={DotsSixVerticalIcon} size={20} color="textSecondary" weight="bold" />
          </View>
        </Sortable.Handle>
        <Touchable accessibilityHint="Opens the map there" onPress={openOnMap} style={styles.content}>
          <Text variant="bodyStrong">
            {`${location.name}  `}
            <Text variant="caption" color="textSecondary">
              {site ? formatSiteId(site.id) : 'No radar in range'}
            </Text>
          </Text>
          <LocationWarnings location={location} />
        </Touchable>
        <IconButton
          icon={DotsThreeIcon}
          label={`Options for ${location.name}`}
          aria-expanded={isExpanded}
          variant={isExpanded ? 'muted' : 'plain'}
          weight="bold"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.options}
        />
      </View>
      {isExpanded && <LocationActions location={location} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  handle: { width: MIN_TOUCH_SIZE, height: MIN_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, minHeight: MIN_ROW_HEIGHT, paddingVertical: SPACING.md + 1 },
  options: { margin: (MIN_ROW_HEIGHT - MIN_TOUCH_SIZE) / 2 },
});
