import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, BottomSheet, Button, Row, Text } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { getLocalDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { useResendInvite, useRevokeInvite } from '../hooks';

function InviteSheet({ invite, onDismiss }) {
  const { t } = useTranslation();
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();

  function openEmployee() {
    onDismiss();
    openRoute('Employee', { id: invite.employee_id, tab: 'employment' });
  }

  return (
    <BottomSheet title={invite.email} onDismiss={onDismiss}>
      <Text tone="neutral">{t('invites.resendHint')}</Text>
      {invite.employee_id && (
        <Button
          variant="neutral"
          icon="file-document-outline"
          label={t('invites.openEmployee')}
          onPress={openEmployee}
        />
      )}
      <ActionButton
        variant="tonal"
        icon="email-fast-outline"
        label={t('invites.resend')}
        successMessage={t('invites.sent')}
        onPress={() => resendInvite(invite.id).then(onDismiss)}
      />
      <ActionButton
        variant="danger"
        label={t('invites.revoke')}
        confirmation={{
          title: t('invites.revokeTitle'),
          message: t('invites.revokeMessage', { email: invite.email }),
          confirmLabel: t('invites.revoke'),
          isDestructive: true,
        }}
        successMessage={t('invites.revoked')}
        onPress={() => revokeInvite(invite.id).then(onDismiss)}
      />
    </BottomSheet>
  );
}

export function InviteRow({ invite }) {
  const { t } = useTranslation();
  // Holds the invite, not a flag: the list may recycle this row for another invite.
  const [openInvite, setOpenInvite] = useState(null);
  return (
    <>
      <Row
        icon="email-outline"
        tone="warning"
        title={invite.email}
        subtitle={joinParts(
          t(`roles.${invite.role}`),
          t('invites.sentOn', { date: getLocalDay(invite.invited_at) }),
        )}
        onPress={() => setOpenInvite(invite)}
      />
      {openInvite && <InviteSheet invite={openInvite} onDismiss={() => setOpenInvite(null)} />}
    </>
  );
}
