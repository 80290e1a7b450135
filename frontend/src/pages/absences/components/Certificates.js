import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddCertificateButton } from './AddCertificateButton';
import { UnsentReports } from './UnsentReports';
import { useMembership, usePermission } from '../../../api/memberships';
import {
  IconButton,
  OptionSheet,
  Pill,
  PillRow,
  RowGroup,
  SectionHeader,
  useAction,
} from '../../../components';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { useDeleteCertificate, useShareCertificate } from '../hooks';
import { enqueueCertificate } from '../reportQueue';

function isSharedWithTrustees(certificate) {
  return certificate.visible_roles.includes('trustee');
}

function CertificateMenu({ report, certificate }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shareCertificate = useShareCertificate();
  const deleteCertificate = useDeleteCertificate();
  const isShared = isSharedWithTrustees(certificate);
  const sharingLabel = isShared
    ? t('reports.certificates.unshare')
    : t('reports.certificates.share');
  const actions = {
    share: useAction(() => shareCertificate(report.id, certificate.id, !isShared), {
      confirmation: !isShared && {
        title: t('reports.certificates.shareTitle'),
        message: t('reports.certificates.shareMessage'),
        confirmLabel: sharingLabel,
      },
      successMessage: t('common.saved'),
    }),
    delete: useAction(() => deleteCertificate(report.id, certificate.id), {
      confirmation: {
        title: t('reports.certificates.deleteTitle'),
        message: certificate.name,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      successMessage: t('reports.certificates.deleted'),
    }),
  };
  const options = [
    usePermission('manage_entity') && {
      value: 'share',
      icon: isShared ? 'lock-outline' : 'account-tie-outline',
      label: sharingLabel,
    },
    {
      value: 'delete',
      icon: 'trash-can-outline',
      tone: 'error',
      label: t('reports.certificates.delete'),
    },
  ].filter(Boolean);

  function runAction(actionName) {
    setIsOpen(false);
    actions[actionName].run();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        disabled={Object.values(actions).some((action) => action.isDisabled || action.isRunning)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          role="button"
          title={certificate.name}
          options={options}
          onSelect={runAction}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function Certificates({ report }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const hasCertificates = report.certificates.length > 0;
  if (!hasCertificates && !report.can_edit) return null;
  return (
    <>
      <SectionHeader
        title={t('reports.certificates.title')}
        caption={!hasCertificates && t('reports.certificates.none')}
      />
      {hasCertificates && (
        <RowGroup>
          {report.certificates.map((certificate) => (
            <DocumentRow
              key={certificate.id}
              document={certificate}
              trailing={
                report.can_delete && <CertificateMenu report={report} certificate={certificate} />
              }
            >
              {isSharedWithTrustees(certificate) && (
                <PillRow>
                  <Pill tone="primary" label={t('reports.certificates.shared')} />
                </PillRow>
              )}
            </DocumentRow>
          ))}
        </RowGroup>
      )}
      <UnsentReports isIncluded={({ id }) => id === report.id} />
      {report.can_edit && (
        <AddCertificateButton onPick={(file) => enqueueCertificate(membership, report, file)} />
      )}
    </>
  );
}
