import * as Haptics from 'expo-haptics';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The snackbar and the dialog that `FeedbackHost` renders. */
export const useFeedbackStore = create(() => ({ snackbarMessage: null, dialog: null }));

export function showSuccess(message) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  useFeedbackStore.setState({ snackbarMessage: message });
}

export function dismissDialog() {
  useFeedbackStore.getState().dialog?.close();
}

/**
 * Resolves with the `value` of the pressed option, or with undefined if the dialog is dismissed.
 * @param {{title: string, message?: string, dismissLabel?: string,
 *   options?: {value: *, label: string, variant?: string}[]}} dialog
 */
export function showDialog(dialog) {
  dismissDialog();
  // The keyboard would cover the dialog's buttons.
  Keyboard.dismiss();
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
