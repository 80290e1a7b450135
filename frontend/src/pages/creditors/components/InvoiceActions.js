import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import {
  ActionButton,
  ButtonRow,
  CommentSheet,
  HeaderMenu,
  OnlineButton,
} from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { useIsOnline } from '../../../stores/connectionStore';
import { formatIban } from '../../../utils/iban';
import { useTransitionInvoice } from '../hooks';

/** `value` names the texts at `creditors.actions`, and `action` the transition. */
const VOID_ACTION = { value: 'void', action: 'void', icon: 'cancel', tone: 'error' };
const MENU_ACTIONS_BY_STATUS = {
  to_check: [VOID_ACTION],
  approved: [{ value: 'return', action: 'return', icon: 'undo' }, VOID_ACTION],
  paid: [{ value: 'removePayment', action: 'return', icon: 'undo' }],
};

export function InvoiceMenu({ invoice }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const transitionInvoice = useTransitionInvoice();
  const actions = MENU_ACTIONS_BY_STATUS[invoice.status].map(({ action, ...option }) => {
    const label = t(`creditors.actions.${option.value}.label`);
    const renderSheet = (onDismiss) => (
      <CommentSheet
        title={label}
        message={t(`creditors.actions.${option.value}.message`)}
        submitLabel={label}
        submitVariant={action === 'void' ? 'danger' : 'primary'}
        successMessage={t(`creditors.actions.${option.value}.success`)}
        onSubmit={(comment) => transitionInvoice(invoice, action, { comment })}
        onDismiss={onDismiss}
      />
    );
    return { ...option, label, disabled: !isOnline, renderSheet };
  });
  return <HeaderMenu title={invoice.supplier} actions={actions} />;
}

/** The next step of an open invoice. */
export function InvoiceButtons({ invoice }) {
  const { t } = useTranslation();
  const canApprove = usePermission('manage_entity');
  const transitionInvoice = useTransitionInvoice();
  if (invoice.status === 'approved') {
    return (
      <OnlineButton
        label={t('creditors.markPaid')}
        onPress={() => openRoute('InvoicePayment', { invoices: [invoice] })}
      />
    );
  }
  const ibanConfirmation = invoice.previous_iban && {
    title: t('creditors.confirmIbanTitle'),
    message: t('creditors.confirmIbanMessage', { iban: formatIban(invoice.iban) }),
    confirmLabel: t('creditors.approve'),
  };
  return (
    <ButtonRow>
      <OnlineButton
        variant={canApprove ? 'neutral' : 'primary'}
        label={t('common.edit')}
        onPress={() => openRoute('EditInvoice', { invoice })}
      />
      {canApprove && (
        <ActionButton
          label={t('creditors.approve')}
          confirmation={ibanConfirmation}
          successMessage={t('creditors.approved')}
          onPress={() => transitionInvoice(invoice, 'approve')}
        />
      )}
    </ButtonRow>
  );
}
