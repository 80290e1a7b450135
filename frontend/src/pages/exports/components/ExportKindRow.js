import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Row } from '../../../components';
import { useIsOnline } from '../../../stores/connectionStore';
import { EXPORT_KINDS } from '../exportKinds';

export function ExportKindRow({ kind, isLoading = false, onPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const title = t(`exports.kinds.${kind}.title`);
  return (
    <Row
      aria-label={title}
      icon={EXPORT_KINDS[kind].icon}
      title={title}
      subtitle={t(`exports.kinds.${kind}.description`)}
      trailing={isLoading ? <ActivityIndicator size={22} /> : undefined}
      disabled={isLoading || !isOnline}
      onPress={onPress}
    />
  );
}
