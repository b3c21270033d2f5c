import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {translate} from 'i18n';

export interface DiscardGuard {
  /** Pass it as the screen's `dialog`. */
  dialog: ReactElement | null;
  /** Call before navigating away after a successful save or delete. */
  allowLeaving: () => void;
}

/** Asks before any way back (button, gesture or Android key) drops unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedInput, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });
  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    dialog: blockedAction && (
      <ConfirmDialog
        title={translate('common.discard.title')}
        message={translate('common.discard.message')}
        confirmLabel={translate('common.discard.confirm')}
        dismissLabel={translate('common.discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    ),
  };
}
