import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { Row, RowGroup, useAction } from '../../../components';
import { useNotificationSettingsQuery, useUpdateNotificationSettings } from '../hooks';

export function DigestSetting() {
  const { t } = useTranslation();
  const settings = useNotificationSettingsQuery().data;
  const [requestedValue, setRequestedValue] = useState(false);
  const saveAction = useAction(useUpdateNotificationSettings(), {
    successMessage: t('common.saved'),
  });

  function saveValue(isEnabled) {
    setRequestedValue(isEnabled);
    saveAction.run({ is_digest_enabled: isEnabled });
  }

  return (
    <RowGroup>
      <Row
        icon="email-outline"
        title={t('notifications.digest')}
        subtitle={t('notifications.digestDescription')}
        trailing={
          <Switch
            accessibilityLabel={t('notifications.digest')}
            value={saveAction.isRunning ? requestedValue : (settings?.is_digest_enabled ?? true)}
            disabled={!settings || saveAction.isDisabled || saveAction.isRunning}
            onValueChange={saveValue}
          />
        }
      />
    </RowGroup>
  );
}
