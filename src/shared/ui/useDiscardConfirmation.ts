import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { usePlatform } from '../platform/PlatformProvider';

/** Asks before the traveller goes back from a form with unsaved input. Replacing the screen after a save is not affected. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const { requestConfirmation } = usePlatform();

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    const confirmation = {
      title: 'Discard what you entered?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (!isGoingBack || (await requestConfirmation(confirmation))) navigation.dispatch(action);
  });
}
