import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailHeader, EmptyState, QueryScreen, Screen } from '../../components';
import { ExportSheet } from './components/ExportSheet';
import { PaymentFileForm } from './components/PaymentFileForm';
import { usePaymentProposalQuery } from './hooks';
import { openRoute } from '../../navigation/navigationRef';

function NoInvoicesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('exports.kinds.payments.title')} />}>
      <EmptyState
        icon="bank-outline"
        title={t('exports.payments.emptyTitle')}
        message={t('exports.payments.emptyMessage')}
      >
        <Button
          label={t('exports.payments.openCreditors')}
          onPress={() => openRoute('Creditors', { filter: 'to_check' })}
        />
      </EmptyState>
    </Screen>
  );
}

export function PaymentFileScreen({ navigation }) {
  const { t } = useTranslation();
  const proposalQuery = usePaymentProposalQuery();
  const [createdExport, setCreatedExport] = useState(null);
  return (
    <>
      <QueryScreen title={t('exports.kinds.payments.title')} query={proposalQuery}>
        {(proposal) =>
          proposal.items.length === 0 ? (
            <NoInvoicesScreen />
          ) : (
            <PaymentFileForm proposal={proposal} onSaved={setCreatedExport} />
          )
        }
      </QueryScreen>
      {createdExport && <ExportSheet id={createdExport.id} onDismiss={() => navigation.goBack()} />}
    </>
  );
}
