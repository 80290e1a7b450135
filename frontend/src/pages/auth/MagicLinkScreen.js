import { useTranslation } from 'react-i18next';

import { logInWithMagicLink } from './services';
import { startLinkSession } from './startLinkSession';
import { ActionButton, DetailHeader, EmptyState, Screen } from '../../components';
import { useUser } from '../../stores/sessionStore';

/** Redeems the link only on a press, so that a link from someone else cannot switch the account. */
export function MagicLinkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();

  async function signIn() {
    await startLinkSession(navigation, await logInWithMagicLink(route.params.token));
  }

  return (
    <Screen header={<DetailHeader title={t('auth.linkTitles.magic')} />}>
      <EmptyState
        icon="login"
        title={t('auth.magicLinkTitle')}
        message={
          user ? t('auth.replacesSession', { email: user.email }) : t('auth.magicLinkMessage')
        }
      >
        <ActionButton label={t('auth.signInWithLink')} onPress={signIn} />
      </EmptyState>
    </Screen>
  );
}
