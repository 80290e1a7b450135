import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { resetPassword } from './services';
import { startLinkSession } from './startLinkSession';
import { Card, FormScreen, Notice, PasswordField } from '../../components';

export function ResetPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { password: '' } });
  return (
    <FormScreen
      form={form}
      title={t('auth.linkTitles.reset')}
      successMessage={t('auth.passwordChanged')}
      onSubmit={({ password }) => resetPassword(route.params.token, password)}
      onSaved={(credentials) => startLinkSession(navigation, credentials)}
    >
      <Card>
        <PasswordField isNew label={t('auth.newPassword')} />
      </Card>
      <Notice tone="primary" message={t('auth.otherSessionsEnd')} />
    </FormScreen>
  );
}
