import { router } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ActivityIndicator, View } from 'react-native';

import { formatSiteId } from '@/core/sites/sites';
import { selectIsLoadCancelled } from '@/state/archive/selectors';
import { useAppSelector } from '@/state/hooks';
import { selectDisplayedScan, selectRadarProblem } from '@/state/radar/selectors';
import { selectSite } from '@/state/sites/slice';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { FONT_FAMILY, SPACING } from '@/theme/tokens';

import { FloatingSurface } from '../primitives/FloatingSurface';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsCompactWidth } from '../primitives/useIsCompactWidth';
import { HEADER_MAX_FONT_SCALE, ScanStatus } from '../radar/ScanStatus';

export const HEADER_HEIGHT = 52;
const ICON_SIZE = 22;
/** Of the site's and the provider's names together. A longer site name is set smaller. */
const MAX_REGULAR_NAME_LENGTH = 22;

/** The site, provider, scan time and data age. It opens the Radar Picker. */
export function SiteHeader() {
  const styles = useStyles();
  const colors = useColors();
  const site = useAppSelector(selectSite);
  const scan = useAppSelector(selectDisplayedScan);
  const isCancelled = useAppSelector(selectIsLoadCancelled);
  const isLoading = useAppSelector(selectRadarProblem) === null && site !== null && !scan && !isCancelled;
  // The site's name then needs the room of the icons.
  const isCompact = useIsCompactWidth();
  const isNameLong = `${site?.name}${scan?.providerName ?? ''}`.length > MAX_REGULAR_NAME_LENGTH;
  const emptyText = site ? 'No radar data' : 'No radar selected';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  return (
    <FloatingSurface style={styles.surface}>
      <Touchable
        testID="site-header"
        accessibilityHint="Opens the list of radars"
        onPress={() => router.push('/sites')}
        style={styles.header}
      >
        {!isCompact && (
          <View style={styles.icon}>
            {isLoading ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <Glyph icon={BroadcastIcon} size={ICON_SIZE} color="accent" />
            )}
          </View>
        )}
        <View style={styles.lines}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" style={styles.title} {...textProps}>
              {site ? formatSiteId(site.id) : 'Choose a radar'}
              {site && (
                <Text
                  variant={isCompact || isNameLong ? 'caption' : 'body'}
                  color="textSecondary"
                  style={styles.name}
                  {...textProps}
                >{` ${site.name}`}</Text>
              )}
            </Text>
            {scan && (
              <Text
                variant="caption"
                color="textSecondary"
                style={styles.provider}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {scan.providerName}
              </Text>
            )}
          </View>
          {scan ? (
            <ScanStatus scan={scan} />
          ) : (
            <Text variant="caption" color="textSecondary" {...textProps}>
              {isLoading ? 'Loading radar…' : emptyText}
            </Text>
          )}
        </View>
        {!isCompact && <Glyph icon={CaretDownIcon} size={16} />}
      </Touchable>
    </FloatingSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { flex: 1 },
  header: {
    minHeight: HEADER_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md + 2,
    paddingRight: SPACING.md,
  },
  icon: { width: ICON_SIZE, marginRight: SPACING.xs + 2, alignItems: 'center' },
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1, fontFamily: FONT_FAMILY.bold },
  name: { lineHeight: 20 },
  provider: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xs + 1,
    borderRadius: 6,
    fontSize: 11,
    lineHeight: 16,
    backgroundColor: colors.surfaceMuted,
  },
}));
