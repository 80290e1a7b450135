import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DayFields } from './DayFields';
import { LineSection } from './LineSection';
import { FormScreen, Notice } from '../../../components';
import { askConfirmation } from '../../../stores/feedbackStore';
import { formatDayTitle } from '../../../utils/dateFormats';
import { getMonth } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import { useClientId } from '../../../utils/useClientId';
import { useListItemsQuery } from '../../accounting/hooks';
import { MonthLockNotice } from '../../cash/components/MonthLockNotice';
import { useCashMonthQuery } from '../../cash/hooks';
import { buildLineRows, buildLines, sumRows } from '../dayForm';
import { useCreateRevenueDay, useDeleteRevenueDay, useUpdateRevenueDay } from '../hooks';
import { PAYMENT_TYPE_LIST, REVENUE_TYPE_LIST } from '../typeLists';
import { useDayForm } from '../useDayForm';

function DifferenceNotice({ difference }) {
  const { t } = useTranslation();
  if (difference.isZero()) return null;
  const values = { amount: difference.abs().toFixed(2) };
  const message = difference.isPositive()
    ? t('revenue.paymentsShort', values)
    : t('revenue.paymentsOver', values);
  return <Notice tone="error" icon="scale-unbalanced" message={message} />;
}

export function RevenueDayForm({ locations, defaultValues }) {
  const { t } = useTranslation();
  const id = useClientId();
  const createRevenueDay = useCreateRevenueDay();
  const updateRevenueDay = useUpdateRevenueDay();
  const deleteRevenueDay = useDeleteRevenueDay();
  const { form, savedDay, loadSavedDay, isReplacing } = useDayForm(defaultValues);
  const { location_id: locationId, date, amounts } = useWatch({ control: form.control });
  const revenueRows = buildLineRows('revenue', useListItemsQuery(REVENUE_TYPE_LIST).data, savedDay);
  const paymentRows = buildLineRows('payment', useListItemsQuery(PAYMENT_TYPE_LIST).data, savedDay);
  const difference = sumRows(revenueRows, amounts).minus(sumRows(paymentRows, amounts));
  const month = getMonth(date);
  const isLocked = Boolean(useCashMonthQuery(month).data?.close) && !savedDay?.is_imported;

  function confirmClosedDay() {
    return askConfirmation({
      title: t('revenue.closedDayTitle'),
      message: t('revenue.closedDayMessage'),
      confirmLabel: t('revenue.saveClosedDay'),
    });
  }

  async function saveDay({ version }) {
    const lines = buildLines([...revenueRows, ...paymentRows], amounts);
    if (lines.length === 0 && !(await confirmClosedDay())) return false;
    if (!savedDay) return createRevenueDay({ id, location_id: locationId, date, lines });
    return updateRevenueDay(savedDay.id, {
      lines,
      version: isReplacing ? savedDay.version : version,
    });
  }

  const deletion = {
    title: t('revenue.deleteTitle'),
    message: t('revenue.deleteMessage'),
    successMessage: t('revenue.deleted'),
    onDelete: () => deleteRevenueDay(savedDay.id),
  };

  return (
    <FormScreen
      form={form}
      title={t('revenue.dayTitle')}
      subtitle={joinParts(
        locations.find((location) => location.id === locationId)?.name,
        formatDayTitle(date, 'long'),
      )}
      deletion={savedDay && !isLocked && deletion}
      footer={
        isLocked ? <MonthLockNotice month={month} /> : <DifferenceNotice difference={difference} />
      }
      submitLabel={t('revenue.saveDay')}
      successMessage={t('revenue.saved')}
      isSubmitDisabled={isLocked || !difference.isZero()}
      onSubmit={saveDay}
    >
      <DayFields locations={locations} />
      {isReplacing && (
        <Notice
          message={t('revenue.replacesDay', { amount: savedDay.sales_amount })}
          action={{ label: t('revenue.loadSavedDay'), onPress: loadSavedDay }}
        />
      )}
      {savedDay?.is_imported && <Notice tone="primary" message={t('revenue.importedDay')} />}
      <LineSection title={t('revenue.kinds.revenue')} list={REVENUE_TYPE_LIST} rows={revenueRows} />
      <LineSection title={t('revenue.kinds.payment')} list={PAYMENT_TYPE_LIST} rows={paymentRows} />
    </FormScreen>
  );
}
