import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { router, useIsFocused } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { DOCK_WIDTH, RADIUS, SHADOW, SPACING, SPRING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useHasLargeText } from './useHasLargeText';
import { useIsCompactWidth } from './useIsCompactWidth';
import { useIsWideLayout } from './useIsWideLayout';

/** A sheet at its tallest leaves the map's header visible, which is taller at large text sizes. */
const HEADER_CLEARANCE = { regular: 60, largeText: 74 };
const PARTIAL_SNAP_POINTS = ['58%'];

interface SheetProps extends TitleBarProps {
  children: ReactNode;
  /** Opens at no more than 58% of the screen, so that the map stays visible. It can be dragged higher. */
  isPartial?: boolean;
  /** For a sheet that is one level below another. */
  hasBackButton?: boolean;
}

/** Closes every sheet and page. */
export function returnToMap(): void {
  router.dismissTo('/');
}

/** The content of a route that is presented over the map: a bottom sheet, or a side panel in a wide layout. */
export function Sheet({ children, isPartial, hasBackButton, leading, trailing, ...titleProps }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const headerClearance = HEADER_CLEARANCE[useHasLargeText() ? 'largeText' : 'regular'];
  const isFocused = useIsFocused();
  const backButton = <IconButton icon={CaretLeftIcon} label="Back" onPress={() => router.back()} />;
  // `leading` is decoration, and a long title needs its room.
  const icon = useIsCompactWidth() ? undefined : leading;
  const content = (
    <>
      <TitleBar
        {...titleProps}
        leading={hasBackButton ? backButton : icon}
        trailing={
          <>
            {trailing}
            <IconButton icon={XIcon} label="Close" onPress={returnToMap} />
          </>
        }
      />
      {children}
    </>
  );
  const dockPosition = {
    top: insets.top + SPACING.sm,
    left: insets.left + SPACING.sm,
    maxHeight: height - insets.top - insets.bottom - 2 * SPACING.sm,
  };
  return (
    <View style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}>
      <Pressable aria-hidden tabIndex={-1} onPress={returnToMap} style={StyleSheet.absoluteFill} />
      {isWide ? (
        <View style={[styles.background, styles.dock, dockPosition]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.dockContent]}
          >
            {content}
          </ScrollView>
        </View>
      ) : (
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          snapPoints={isPartial ? PARTIAL_SNAP_POINTS : undefined}
          maxDynamicContentSize={height - Math.max(insets.top, SPACING.sm) - headerClearance}
          animationConfigs={SPRING}
          backgroundStyle={[styles.background, styles.bottomBackground]}
          handleIndicatorStyle={styles.handle}
          onClose={returnToMap}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {content}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hidden: { opacity: 0 },
  background: {
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    boxShadow: SHADOW.floating,
  },
  // Only the top of the border is on the screen.
  bottomBackground: {
    marginHorizontal: -1,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  handle: { width: 40, height: 5, backgroundColor: colors.track },
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.gutter },
  dock: { position: 'absolute', width: DOCK_WIDTH + SPACING.xs, overflow: 'hidden' },
  dockContent: { paddingVertical: SPACING.gutter },
}));
