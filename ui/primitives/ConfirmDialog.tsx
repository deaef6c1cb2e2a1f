import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/ThemeContext';
import { DOCK_WIDTH, RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called for a tap outside the dialog and for Android's back button. */
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isVisible, title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.gutter;
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={[...ORIENTATIONS]}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { paddingVertical }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="value">
              {title}
            </Text>
            {message && <Text color="textSecondary">{message}</Text>}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={props.isDestructive ? 'destructive' : 'primary'}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: '#020814A6',
  },
  dialog: {
    width: '100%',
    maxWidth: DOCK_WIDTH,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
