import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, CommentSheet, OnlineButton } from '../../../components';
import { useDecideApproval } from '../hooks';

export function ApprovalDecisions({ approval }) {
  const { t } = useTranslation();
  const decideApproval = useDecideApproval();
  // Keeps the version that was on screen, so that an edit behind the sheet is not approved unseen.
  const [draft, setDraft] = useState(null);
  const openSheet = (decision) => setDraft({ decision, version: approval.version });
  const isRejection = draft?.decision === 'rejected';
  return (
    <>
      <ButtonRow>
        <OnlineButton
          variant="danger"
          label={t('approvals.reject')}
          onPress={() => openSheet('rejected')}
        />
        <OnlineButton label={t('approvals.approve')} onPress={() => openSheet('approved')} />
      </ButtonRow>
      {draft && (
        <CommentSheet
          title={approval.title}
          message={t(`approvals.sheets.${draft.decision}.message`)}
          submitLabel={t(`approvals.sheets.${draft.decision}.submit`)}
          submitVariant={isRejection ? 'danger' : 'primary'}
          successMessage={t(`approvals.sheets.${draft.decision}.success`)}
          isRequired={isRejection}
          onSubmit={(comment) => decideApproval(approval.id, { ...draft, comment })}
          onDismiss={() => setDraft(null)}
        />
      )}
    </>
  );
}
