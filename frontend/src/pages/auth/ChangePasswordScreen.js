import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { changePassword } from './services';
import { Card, FormScreen, Notice, PasswordField } from '../../components';
import { updateSessionUser, useUser } from '../../stores/sessionStore';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({ defaultValues: { current_password: '', password: '' } });
  return (
    <FormScreen
      form={form}
      title={t('auth.changePassword')}
      subtitle={user.email}
      successMessage={t('auth.passwordChanged')}
      onSubmit={async (passwords) => updateSessionUser(await changePassword(passwords))}
    >
      <Card>
        {user.has_password && (
          <PasswordField name="current_password" label={t('auth.currentPassword')} />
        )}
        <PasswordField isNew label={t('auth.newPassword')} />
      </Card>
      <Notice tone="primary" message={t('auth.otherSessionsEnd')} />
    </FormScreen>
  );
}
