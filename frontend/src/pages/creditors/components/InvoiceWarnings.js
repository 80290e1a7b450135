import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { formatIban } from '../../../utils/iban';

export function InvoiceWarnings({ duplicateOfId, previousIban }) {
  const { t } = useTranslation();
  return (
    <>
      {duplicateOfId && (
        <Notice
          icon="content-copy"
          message={t('errors.duplicate_invoice')}
          action={{
            label: t('creditors.openOriginal'),
            onPress: () => openRoute('Invoice', { id: duplicateOfId }),
          }}
        />
      )}
      {previousIban && (
        <Notice
          tone="error"
          message={t('creditors.newIbanWarning', { iban: formatIban(previousIban) })}
        />
      )}
    </>
  );
}
