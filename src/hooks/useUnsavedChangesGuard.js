import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DISCARD_CHANGES_PROMPT } from '../constants/prompts';

/**
 * Intercepts every way of leaving the screen while `isDirty` is true.
 * Render `<ConfirmSheet {...sheetProps} />`, and call `allowLeaving` before navigating after a save.
 */
export const useUnsavedChangesGuard = (isDirty) => {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const allowLeaving = () => {
    isLeavingAllowedRef.current = true;
  };

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return {
    allowLeaving,
    sheetProps: {
      ...DISCARD_CHANGES_PROMPT,
      visible: blockedAction !== null,
      onConfirm: handleDiscard,
      onDismiss: () => setBlockedAction(null),
    },
  };
};
