import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** Asks before the screen closes while `hasUnsavedNames` is true. */
export function DiscardImportDialog({ hasUnsavedNames }: { hasUnsavedNames: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedNames, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        isVisible
        title="Discard these names?"
        message="They have not been added to your list yet."
        confirmLabel="Discard"
        onCancel={() => setBlockedAction(undefined)}
        onConfirm={() => {
          setBlockedAction(undefined);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
