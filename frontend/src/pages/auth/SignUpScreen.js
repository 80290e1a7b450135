import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, EmailField, FormScreen, Notice, PasswordField } from '../../components';
import { NameFields } from './components/NameFields';
import { signUp } from './services';
import { getLanguage } from '../../i18n/language';
import { startSession } from '../../stores/sessionStore';
import { useSetupStore } from '../entities/setupStore';

function startFounderSession(credentials) {
  useSetupStore.setState({ isRequested: true });
  return startSession(credentials);
}

export function SignUpScreen() {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { first_name: '', last_name: '', email: '', password: '' },
  });
  return (
    <FormScreen
      form={form}
      title={t('auth.signUpTitle')}
      subtitle={t('auth.signUpSubtitle')}
      submitLabel={t('auth.signUp')}
      errorFields={{ email_taken: 'email' }}
      onSubmit={(account) => signUp({ ...account, language: getLanguage() })}
      onSaved={startFounderSession}
    >
      <Card>
        <NameFields />
        <EmailField />
        <PasswordField isNew />
      </Card>
      <Notice tone="primary" message={t('auth.invitedHint')} />
    </FormScreen>
  );
}
