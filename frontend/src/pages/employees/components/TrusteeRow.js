import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../api/memberships';
import { Avatar, Row, TextLink, useAction } from '../../../components';
import { useRemoveTrustee } from '../hooks';

export function TrusteeRow({ trustee }) {
  const { t } = useTranslation();
  const canRemove = usePermission('manage_entity');
  const removal = useAction(useRemoveTrustee(), {
    confirmation: {
      title: t('leavers.title', { name: trustee.name }),
      message: t('leavers.trusteeMessage'),
      confirmLabel: t('leavers.remove'),
      isDestructive: true,
    },
    successMessage: t('leavers.trusteeRemoved'),
  });
  return (
    <Row
      leading={<Avatar name={trustee.name} />}
      title={trustee.name}
      trailing={
        canRemove && (
          <TextLink
            tone="neutral"
            label={t('leavers.remove')}
            isLoading={removal.isRunning}
            disabled={removal.isDisabled}
            onPress={() => removal.run(trustee.id)}
          />
        )
      }
    />
  );
}
