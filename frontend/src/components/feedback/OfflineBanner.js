import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useConnectionStore } from '../../stores/connectionStore';

export function useHasOfflineBanner() {
  return useConnectionStore((state) => !state.isOnline || !state.isServerReachable);
}

export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const defaultMessage = isOnline ? t('states.unreachableBanner') : t('states.offlineBanner');
  return <Notice icon="cloud-off-outline" message={message ?? defaultMessage} />;
}
