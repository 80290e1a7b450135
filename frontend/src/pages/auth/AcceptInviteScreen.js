import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Card,
  FormScreen,
  Notice,
  PasswordField,
  QueryScreen,
  Row,
  RowGroup,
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

export function AcceptInviteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { token } = route.params;
  return (
    <QueryScreen title={t('auth.linkTitles.invite')} query={useInvitePreviewQuery(token)}>
      {(invite) => <AcceptInviteForm invite={invite} token={token} navigation={navigation} />}
    </QueryScreen>
  );
}
