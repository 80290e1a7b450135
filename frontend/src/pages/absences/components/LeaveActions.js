import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, CommentSheet, OnlineButton, TextLink } from '../../../components';
import { useIsOnline } from '../../../stores/connectionStore';
import { joinParts } from '../../../utils/text';
import { formatPeriod } from '../days';
import { useChangeLeaveStatus } from '../hooks';

/** `action` is `reject`, which needs a comment, or `cancel`. */
function LeaveCommentSheet({ request, action, onDismiss }) {
  const { t } = useTranslation();
  const changeStatus = useChangeLeaveStatus();
  return (
    <CommentSheet
      title={t(`leave.${action}.title`)}
      message={joinParts(
        request.employee.name,
        t(`absenceKinds.${request.type}`),
        formatPeriod(request),
      )}
      submitLabel={t(`leave.${action}.title`)}
      submitVariant="danger"
      successMessage={t(`leave.${action}.success`)}
      isRequired={action === 'reject'}
      onSubmit={(comment) => changeStatus(request.id, action, comment)}
      onDismiss={onDismiss}
    />
  );
}

export function LeaveDecisions({ request }) {
  const { t } = useTranslation();
  const changeStatus = useChangeLeaveStatus();
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <>
      <ButtonRow>
        <OnlineButton
          variant="danger"
          label={t('leave.reject.action')}
          onPress={() => setIsRejecting(true)}
        />
        <ActionButton
          label={t('leave.approve.action')}
          successMessage={t('leave.approve.success')}
          onPress={() => changeStatus(request.id, 'approve')}
        />
      </ButtonRow>
      {isRejecting && (
        <LeaveCommentSheet
          request={request}
          action="reject"
          onDismiss={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}

export function CancelLeaveLink({ request }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      <TextLink
        tone="error"
        label={t('leave.cancel.title')}
        disabled={!isOnline}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <LeaveCommentSheet
          request={request}
          action="cancel"
          onDismiss={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
