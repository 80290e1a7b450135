import * as Haptics from 'expo-haptics';
import { create } from 'zustand';

/** The snackbar and the dialog that `FeedbackHost` renders. */
export const useFeedbackStore = create(() => ({ snackbarMessage: null, dialog: null }));

export function showSuccess(message) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  useFeedbackStore.setState({ snackbarMessage: message });
}

/**
 * Resolves with the `value` of the pressed option, or with undefined if the dialog is dismissed.
 * @param {{title: string, message?: string, dismissLabel?: string,
 *   options?: {value: *, label: string, variant?: string}[]}} dialog
 */
export function showDialog(dialog) {
  useFeedbackStore.getState().dialog?.close();
  return new Promise((resolve) => {
    function close(value) {
      useFeedbackStore.setState({ dialog: null });
      resolve(value);
    }
    useFeedbackStore.setState({ dialog: { options: [], ...dialog, close } });
  });
}

export async function askConfirmation({ confirmLabel, isDestructive = false, ...dialog }) {
  const option = {
    value: true,
    label: confirmLabel,
    variant: isDestructive ? 'danger' : 'primary',
  };
  return Boolean(await showDialog({ ...dialog, options: [option] }));
}
