import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  BottomSheet,
  Button,
  LabeledValue,
  Pill,
  PillRow,
  Row,
  Text,
} from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { countMinutes, getLocalDay } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { useResendInvite, useRevokeInvite } from '../hooks';

const INVITE_LIFETIME_MINUTES = 14 * 24 * 60;

/** A trustee's invite has no employee, and the names of any other are optional. */
function getInviteeName({ employee }) {
  return employee?.first_name || employee?.last_name ? employee.name : null;
}

function isExpired(invite) {
  return countMinutes(invite.invited_at, new Date()) >= INVITE_LIFETIME_MINUTES;
}

function InviteSheet({ invite, onDismiss }) {
  const { t } = useTranslation();
  const resendInvite = useResendInvite();
  const revokeInvite = useRevokeInvite();
  const name = getInviteeName(invite);

  function openEmployee() {
    onDismiss();
    openRoute('Employee', { id: invite.employee.id, tab: 'employment' });
  }

  return (
    <BottomSheet title={name ?? t(`roles.${invite.role}`)} onDismiss={onDismiss}>
      <LabeledValue label={t('common.email')} value={invite.email} />
      <Text tone="neutral">{t('invites.resendHint')}</Text>
      {invite.employee && (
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
  const name = getInviteeName(invite);
  const details = joinParts(
    t(`roles.${invite.role}`),
    t('invites.sentOn', { date: getLocalDay(invite.invited_at) }),
  );
  return (
    <>
      <Row
        icon="email-outline"
        tone="warning"
        title={name ?? invite.email}
        subtitle={name ? `${invite.email}\n${details}` : details}
        onPress={() => setOpenInvite(invite)}
      >
        {isExpired(invite) && (
          <PillRow>
            <Pill tone="error" label={t('invites.expired')} />
          </PillRow>
        )}
      </Row>
      {openInvite && <InviteSheet invite={openInvite} onDismiss={() => setOpenInvite(null)} />}
    </>
  );
}
