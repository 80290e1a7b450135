import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../stores/connectionStore';
import { askConfirmation, showDialog, showSuccess } from '../../stores/feedbackStore';

/**
 * Wraps a request that needs no form: asks for `confirmation` if given, then shows
 * `successMessage`, or the error in a dialog that offers a retry where one can help.
 */
export function useAction(sendRequest, { confirmation, successMessage } = {}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRunning, setIsRunning] = useState(false);

  async function attemptRequest(args) {
    setIsRunning(true);
    try {
      await sendRequest(...args);
      setIsRunning(false);
      if (successMessage) showSuccess(successMessage);
    } catch (error) {
      setIsRunning(false);
      // The sign-in screen has replaced the caller, and explains why.
      if (error.code === 'unauthorized') return;
      const shouldRetry = await showDialog({
        title: t('states.actionFailed'),
        message: getErrorMessage(error),
        options: error.isTransient ? [{ value: true, label: t('common.retry') }] : [],
        dismissLabel: t('common.close'),
      });
      if (shouldRetry) await attemptRequest(args);
    }
  }

  async function run(...args) {
    if (!confirmation || (await askConfirmation(confirmation))) await attemptRequest(args);
  }

  return { run, isRunning, isDisabled: !isOnline };
}
