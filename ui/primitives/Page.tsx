import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { KeyboardArea } from './KeyboardArea';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface PageProps extends Omit<TitleBarProps, 'leading'> {
  children: ReactNode;
  /** False when the children scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
}

/** A pushed screen with a back button. */
export function Page({ children, isScrollable = true, ...titleProps }: PageProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <View style={styles.header}>
        <TitleBar
          {...titleProps}
          leading={<IconButton icon={CaretLeftIcon} label="Back" onPress={() => router.back()} />}
        />
      </View>
      <KeyboardArea>
        {isScrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardArea>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
}));
