import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components';
import { showDialog } from '../../../stores/feedbackStore';

export function ContactButtons({ employee: { phone, email } }) {
  const { t } = useTranslation();
  if (!phone && !email) return null;

  async function openContactUrl(url, contact) {
    try {
      await Linking.openURL(url);
    } catch {
      showDialog({
        title: contact,
        message: t('employees.noContactApp'),
        dismissLabel: t('common.close'),
      });
    }
  }

  return (
    <ButtonRow>
      {Boolean(phone) && (
        <Button
          variant="tonal"
          icon="phone-outline"
          label={t('employees.call')}
          onPress={() => openContactUrl(`tel:${phone.replace(/\(0\)|[^+\d]/g, '')}`, phone)}
        />
      )}
      {Boolean(email) && (
        <Button
          variant="tonal"
          icon="email-outline"
          label={t('common.email')}
          onPress={() =>
            openContactUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email)
          }
        />
      )}
    </ButtonRow>
  );
}
