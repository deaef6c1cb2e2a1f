import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getHazardSurface } from '@/core/alerts/style';
import type { Alert } from '@/state/alerts/types';
import { dismissBanner } from '@/state/alerts/bannerSlice';
import { selectBanners, selectOutageText } from '@/state/alerts/selectors';
import { selectIsArchive } from '@/state/archive/slice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Glyph } from '../primitives/Glyph';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { PHENOMENON_ICONS } from './AlertIcon';
import { openAlertDetail } from './navigation';
import { useAlertTime } from './useAlertTime';

function WarningBanner({ alert, isUpgrade }: { alert: Alert; isUpgrade: boolean }) {
  const dispatch = useAppDispatch();
  const title = isUpgrade ? `Upgraded: ${alert.title}` : alert.title;
  const isArchive = useAppSelector(selectIsArchive);
  const expiryText = useAlertTime(alert.expires);
  const surface = getHazardSurface(alert);
  const color = surface.isLight ? 'text' : 'onPrimary';
  const dismiss = () => dispatch(dismissBanner(alert.id));

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Warning);
    AccessibilityInfo.announceForAccessibility(`${title} for your location`);
  }, [title]);

  return (
    <View role="alert" testID="warning-banner" style={[styles.banner, { backgroundColor: surface.color }]}>
      <Touchable
        style={styles.content}
        onPress={() => {
          dismiss();
          openAlertDetail(alert);
        }}
      >
        <Glyph icon={PHENOMENON_ICONS[alert.phenomenon]} size={24} color={color} weight="bold" />
        <View style={styles.text}>
          <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5}>
            {isArchive ? `Right now: ${title}` : title}
          </Text>
          <Text variant="caption" color={color} maxFontSizeMultiplier={1.5}>
            Over you until {expiryText}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={XIcon} label="Dismiss" variant="plain" color={color} onPress={dismiss} />
    </View>
  );
}

/** The most severe undismissed warning over the user, and the notice of an outage. */
export function AlertBanners() {
  const [banner] = useAppSelector(selectBanners);
  const outageText = useAppSelector(selectOutageText);
  const outageMessage = useAppSelector(selectIsArchive) ? 'This is about today, not the archive.' : undefined;
  return (
    <>
      {/* The banner's surface is the same in both map styles, so its text must be too. */}
      <ColorSchemeContext value="light">
        {banner && <WarningBanner key={banner.alert.id} {...banner} />}
      </ColorSchemeContext>
      {outageText && <Banner icon={WarningIcon} title={outageText} message={outageMessage} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  text: { flex: 1 },
});
