import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useUnsentGroupIds } from './hooks';
import { useMembershipsQuery } from '../../api/memberships';
import { Card, FormScreen, Notice, PasswordField, Row, RowGroup } from '../../components';
import { askConfirmation } from '../../stores/feedbackStore';
import { useUser } from '../../stores/sessionStore';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const isAdmin = useMembershipsQuery().data?.some(({ role }) => role === 'admin');
  const unsentCount = useUnsentGroupIds().length;
  const deleteAccount = useDeleteAccount();
  const form = useForm({ defaultValues: { password: '' } });

  async function submitDeletion(values) {
    const isConfirmed = await askConfirmation({
      title: t('accountDeletion.confirmTitle'),
      message: t('accountDeletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(values);
    // The end of the session replaces this screen, so there is nothing to go back to.
    return false;
  }

  return (
    <FormScreen
      form={form}
      title={t('accountDeletion.title')}
      subtitle={user.email}
      submitLabel={t('accountDeletion.submit')}
      submitVariant="danger"
      onSubmit={submitDeletion}
    >
      <RowGroup>
        <Row
          icon="account-remove-outline"
          tone="error"
          title={t('accountDeletion.deletedTitle')}
          subtitle={t('accountDeletion.deletedMessage')}
        />
        <Row
          icon="domain"
          title={t('accountDeletion.keptTitle')}
          subtitle={t('accountDeletion.keptMessage')}
        />
      </RowGroup>
      {isAdmin && <Notice message={t('accountDeletion.adminNotice')} />}
      {unsentCount > 0 && <Notice message={t('accountDeletion.unsent', { count: unsentCount })} />}
      {user.has_password && (
        <Card>
          <PasswordField />
        </Card>
      )}
    </FormScreen>
  );
}
