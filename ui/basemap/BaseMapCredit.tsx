import { useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { ONLINE_CREDIT_LINES } from '@/core/basemap/credits';
import { useBasemapCreditsQuery } from '@/state/basemap/endpoints';
import { selectIsConnected } from '@/state/device';
import { useAppSelector, useAppStore } from '@/state/hooks';
import { selectBaseMap } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Text } from '../primitives/Text';
import { useHost } from '../root/HostContext';
import { getOnlineTiles } from './onlineTiles';

const TITLES = { imagery: 'Imagery', roads: 'Roads' };

function CreditLine({ source }: { source: keyof typeof TITLES }) {
  const styles = useStyles();
  const loader = getOnlineTiles({ store: useAppStore(), services: useHost().services })[source];
  const subscribe = useCallback((listener: () => void) => loader.subscribeToStatus(listener), [loader]);
  const status = useSyncExternalStore(subscribe, () => loader.getStatus());
  const isConnected = useAppSelector(selectIsConnected);
  const credits = useBasemapCreditsQuery().data ?? ONLINE_CREDIT_LINES;
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        {status === 'failed' && (
          <Text variant="captionStrong" color="caution" maxFontSizeMultiplier={1.3}>
            {isConnected ? `${TITLES[source]} unavailable` : 'Offline: saved areas only'}
          </Text>
        )}
        {status === 'outOfCoverage' && (
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
            Full detail in the US only
          </Text>
        )}
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {TITLES[source]}: {credits[source]}
        </Text>
      </View>
    </View>
  );
}

/** The source of an online base map, and why parts of it are missing. */
export function BaseMapCredit() {
  const baseMap = useAppSelector(selectBaseMap);
  if (baseMap === 'standard') return null;
  return <CreditLine source={baseMap === 'satellite' ? 'imagery' : 'roads'} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { width: '100%', alignItems: 'flex-start', pointerEvents: 'none' },
  label: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 3,
    borderRadius: RADIUS.control - SPACING.xs,
    backgroundColor: colors.floating,
  },
}));
