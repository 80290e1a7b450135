import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  DetailHeader,
  EmptyState,
  FormScreen,
  Notice,
  PasswordField,
  QueryScreen,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components';
import { NameFields } from './components/NameFields';
import { useInvitePreviewQuery } from './hooks';
import { acceptInvite } from './services';
import { startLinkSession } from './startLinkSession';
import { getLanguage } from '../../i18n/language';
import { useUser } from '../../stores/sessionStore';

function AcceptInviteForm({ invite, token, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const accountValues = {
    first_name: invite.first_name,
    last_name: invite.last_name,
    password: '',
  };
  const form = useForm({ defaultValues: invite.needs_password ? accountValues : {} });
  return (
    <FormScreen
      form={form}
      title={t('auth.linkTitles.invite')}
      subtitle={invite.email}
      submitLabel={t('auth.acceptInvite')}
      onSubmit={(values) => acceptInvite({ ...values, token, language: getLanguage() })}
      onSaved={(credentials) => startLinkSession(navigation, credentials, invite.entity_id)}
    >
      <RowGroup>
        <Row
          leading={<Avatar name={invite.entity_name} size={48} />}
          title={invite.entity_name}
          subtitle={t('auth.inviteRole', { role: t(`roles.${invite.role}`) })}
        />
      </RowGroup>
      {user && user.email !== invite.email && (
        <Notice message={t('auth.replacesSession', { email: user.email })} />
      )}
      {invite.needs_password ? (
        <>
          <SectionHeader title={t('auth.signUpTitle')} />
          <Card>
            <NameFields />
            <PasswordField isNew />
          </Card>
        </>
      ) : (
        <Notice tone="primary" message={t('auth.inviteExistingAccount')} />
      )}
    </FormScreen>
  );
}

function InvalidInvite({ onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen header={<DetailHeader title={t('auth.linkTitles.invite')} />}>
      <EmptyState
        icon="link-variant-off"
        tone="warning"
        title={t('auth.invalidInviteTitle')}
        message={t('auth.invalidInviteMessage')}
      >
        <Button label={user ? t('common.goBack') : t('auth.signIn')} onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}

export function AcceptInviteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  const query = useInvitePreviewQuery(token);
  if (query.error?.code === 'link_invalid') return <InvalidInvite onClose={navigation.popToTop} />;
  return (
    <QueryScreen title={t('auth.linkTitles.invite')} query={query}>
      {(invite) => <AcceptInviteForm invite={invite} token={token} navigation={navigation} />}
    </QueryScreen>
  );
}
