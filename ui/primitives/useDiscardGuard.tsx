import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before any navigation removes the screen while `hasUnsavedInput` is true. Render `discardDialog`,
 * and call `releaseGuard` before the navigation that follows a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, title = 'Discard your changes?') {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // The navigator lets an action pass when it is dispatched for the second time.
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  const discardDialog = (
    <ConfirmDialog
      isDestructive
      isVisible={blockedAction !== null}
      title={title}
      message="What you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  function releaseGuard() {
    isReleased.current = true;
  }
  return { discardDialog, releaseGuard };
}
