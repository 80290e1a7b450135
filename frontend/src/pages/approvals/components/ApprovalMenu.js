import { useTranslation } from 'react-i18next';

import { CommentSheet, HeaderMenu } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';
import { useWithdrawApproval } from '../hooks';

export function ApprovalMenu({ approval }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const withdrawApproval = useWithdrawApproval();
  const actions = [
    approval.can_edit && {
      value: 'edit',
      label: t('approvals.edit'),
      icon: 'pencil-outline',
      disabled: !isOnline,
      run: () => openRoute('ApprovalForm', { approval }),
    },
    {
      value: 'withdraw',
      label: t('approvals.sheets.withdrawn.submit'),
      icon: 'undo',
      tone: 'error',
      disabled: !isOnline,
      renderSheet: (onDismiss) => (
        <CommentSheet
          title={approval.title}
          message={t('approvals.sheets.withdrawn.message')}
          submitLabel={t('approvals.sheets.withdrawn.submit')}
          submitVariant="danger"
          successMessage={t('approvals.sheets.withdrawn.success')}
          isRequired={false}
          onSubmit={(comment) => withdrawApproval(approval.id, comment)}
          onDismiss={onDismiss}
        />
      ),
    },
  ];
  return <HeaderMenu title={approval.title} actions={actions} />;
}
