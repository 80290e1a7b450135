import { useTranslation } from 'react-i18next';

import { requestLink } from './services';
import { ActionButton, DetailHeader, EmptyState, Screen, TextLink } from '../../components';

export function LinkSentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { purpose, email } = route.params;
  return (
    <Screen header={<DetailHeader title={t(`auth.linkTitles.${purpose}`)} />}>
      <EmptyState
        icon="email-fast-outline"
        title={t('auth.linkSentTitle')}
        message={t('auth.linkSentMessage', { email })}
      >
        <ActionButton
          variant="tonal"
          label={t('auth.resendLink')}
          successMessage={t('auth.linkResent')}
          onPress={() => requestLink(purpose, email)}
        />
        <TextLink label={t('auth.pasteLink')} onPress={() => navigation.navigate('PasteLink')} />
      </EmptyState>
    </Screen>
  );
}
