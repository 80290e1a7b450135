import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExcludedRow, PayableRow } from './PaymentRows';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Card,
  DateField,
  FormScreen,
  Row,
  RowGroup,
  RowValue,
  SectionHeader,
  Text,
  TextLink,
} from '../../../components';
import { askConfirmation } from '../../../stores/feedbackStore';
import { useIsSmallScreen } from '../../../theme';
import { formatIban } from '../../../utils/iban';
import { formatFrancs, sumAmounts } from '../../../utils/money';
import { useClientId } from '../../../utils/useClientId';
import { CodeField } from '../../creditors/components/CodeField';
import { getNextWeekday } from '../executionDate';
import { useCreateExport } from '../hooks';

/** An item is selected unless it was exported before, until the user chooses otherwise. */
function useSelection(items) {
  const [choices, setChoices] = useState({});
  const selectedItems = items.filter((item) => choices[item.invoice.id] ?? !item.exported_at);
  function setSelected(changedItems, isSelected) {
    const changes = changedItems.map((item) => [item.invoice.id, isSelected]);
    setChoices({ ...choices, ...Object.fromEntries(changes) });
  }
  return { selectedItems, setSelected };
}

export function PaymentFileForm({ proposal, onSaved }) {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const id = useClientId();
  const createExport = useCreateExport();
  const form = useForm({
    values: {
      debtor_iban: formatIban(proposal.debtor_iban ?? ''),
      execution_date: getNextWeekday(),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const payableItems = proposal.items.filter((item) => !item.exclusion_reason);
  const excludedItems = proposal.items.filter((item) => item.exclusion_reason);
  const { selectedItems, setSelected } = useSelection(payableItems);
  const invoices = selectedItems.map((item) => item.invoice);
  const hasSelection = invoices.length > 0;

  async function createFile(values) {
    const body = { id, invoice_ids: invoices.map((invoice) => invoice.id), ...values };
    try {
      return await createExport('payments', body);
    } catch (error) {
      if (error.code !== 'invoice_already_exported') throw error;
      const isConfirmed = await askConfirmation({
        title: t('exports.payments.repeatTitle'),
        message: getErrorMessage(error),
        confirmLabel: t('exports.payments.repeat'),
        isDestructive: true,
      });
      return isConfirmed && createExport('payments', { ...body, allow_exported: true });
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('exports.kinds.payments.title')}
      submitLabel={t('exports.payments.create')}
      isSubmitDisabled={!hasSelection}
      onSubmit={createFile}
      onSaved={onSaved}
      footer={
        <Row
          isFlush
          title={t('exports.payments.selectedCount', { count: invoices.length })}
          trailing={
            <RowValue value={formatFrancs(sumAmounts(invoices.map((invoice) => invoice.amount)))} />
          }
        />
      }
    >
      <Card>
        <CodeField
          isRequired
          name="debtor_iban"
          label={t('exports.payments.debtorIban')}
          isWrapping={isSmallScreen}
        />
        <DateField
          name="execution_date"
          label={t('exports.payments.executionDate')}
          icon="calendar-outline"
        />
      </Card>
      {payableItems.length > 0 && (
        <>
          <SectionHeader
            title={t('exports.payments.invoices')}
            trailing={
              <TextLink
                label={t(
                  hasSelection ? 'exports.payments.selectNone' : 'exports.payments.selectAll',
                )}
                onPress={() => setSelected(payableItems, !hasSelection)}
              />
            }
          />
          <RowGroup>
            {payableItems.map((item) => (
              <PayableRow
                key={item.invoice.id}
                item={item}
                isSelected={selectedItems.includes(item)}
                onPress={() => setSelected([item], !selectedItems.includes(item))}
              />
            ))}
          </RowGroup>
        </>
      )}
      {excludedItems.length > 0 && (
        <>
          <SectionHeader title={t('exports.payments.excluded')} />
          <RowGroup>
            {excludedItems.map((item) => (
              <ExcludedRow key={item.invoice.id} item={item} />
            ))}
          </RowGroup>
          <Text variant="caption" tone="neutral">
            {t('exports.payments.excludedHint')}
          </Text>
        </>
      )}
    </FormScreen>
  );
}
