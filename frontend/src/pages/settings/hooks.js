import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { updateUser } from './services';
import { useConnectionStore } from '../../stores/connectionStore';
import { updateSessionUser, useUser } from '../../stores/sessionStore';

/** Stores the app's language in the account, where it selects the language of mails. */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const accountLanguage = useUser()?.language;
  const isConnected = useConnectionStore((state) => state.isOnline && state.isServerReachable);

  useEffect(() => {
    if (!isConnected || !accountLanguage || accountLanguage === language) return;
    // After a failure, the effect runs again when the server is next reachable.
    updateUser({ language }).then(updateSessionUser, () => {});
  }, [isConnected, accountLanguage, language]);
}
