import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmailField,
  FormError,
  Notice,
  PasswordField,
  Text,
  TextLink,
  useAction,
  useSubmit,
} from '../../../components';
import { startSession, useSessionStore } from '../../../stores/sessionStore';
import { logIn, requestLink } from '../services';

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const form = useForm({ defaultValues: { email: '', password: '' }, mode: 'onChange' });
  const submitForm = useSubmit(form, async (login) => startSession(await logIn(login)), {
    invalid_credentials: 'password',
  });

  async function sendLink(purpose) {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    await requestLink(purpose, email);
    navigation.navigate('LinkSent', { purpose, email });
  }
  const magicLinkAction = useAction(() => sendLink('magic'));
  const resetLinkAction = useAction(() => sendLink('reset'));

  return (
    <FormProvider {...form}>
      <Card>
        <Text variant="heading" role="heading">
          {t('auth.signIn')}
        </Text>
        {isSessionExpired && <Notice message={t('errors.unauthorized')} />}
        <EmailField />
        <PasswordField returnKeyType="go" onSubmitEditing={submitForm} />
        <TextLink
          label={t('auth.forgotPassword')}
          isLoading={resetLinkAction.isRunning}
          style={styles.resetLink}
          onPress={resetLinkAction.run}
        />
        <FormError onRetry={submitForm} />
        <Button
          label={t('auth.signIn')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="tonal"
          icon="email-fast-outline"
          label={t('auth.requestMagicLink')}
          isLoading={magicLinkAction.isRunning}
          onPress={magicLinkAction.run}
        />
      </Card>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ resetLink: { alignSelf: 'flex-end', marginVertical: -10 } });
