import { useTranslation } from 'react-i18next';

import { getFieldErrorMessage } from '../../../api/errorMessages';
import { Avatar, Pill, PillRow, Row, RowValue, Text } from '../../../components';
import { formatDay } from '../../../utils/dateFormats';
import { formatSignedHours } from '../../../utils/hours';
import { formatAmount } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { formatWorkload } from '../../employees/formatWorkload';
import { useLocationNames } from '../../entities/hooks';

function SkipReasonPill({ reason }) {
  const { t } = useTranslation();
  return (
    <PillRow>
      <Pill label={t(`imports.skipReasons.${reason}`)} />
    </PillRow>
  );
}

function EmployeeTerms({ row }) {
  const { t } = useTranslation();
  const locationNames = useLocationNames(row.location_ids);
  return (
    <PillRow>
      {row.role !== 'employee' && <Pill tone="warning" label={t(`roles.${row.role}`)} />}
      <Pill label={joinParts(locationNames, formatWorkload(row))} />
      <Pill label={t('imports.startDate', { date: row.start_date })} />
      {row.balance_minutes !== null && (
        <Pill tone="primary" icon="clock-outline" label={formatSignedHours(row.balance_minutes)} />
      )}
      {row.vacation_remaining !== null && (
        <Pill
          tone="primary"
          icon="beach"
          label={t('imports.vacationDays', { count: Number(row.vacation_remaining) })}
        />
      )}
    </PillRow>
  );
}

export function EmployeeImportRow({ row }) {
  const name = `${row.first_name} ${row.last_name}`;
  return (
    <Row leading={<Avatar name={name} />} title={name} subtitle={row.email}>
      {row.skip_reason ? <SkipReasonPill reason={row.skip_reason} /> : <EmployeeTerms row={row} />}
    </Row>
  );
}

export function RevenueImportRow({ row }) {
  const locationName = useLocationNames([row.location_id]);
  return (
    <Row
      title={formatDay(row.date)}
      subtitle={locationName}
      trailing={
        row.skip_reason ? (
          <SkipReasonPill reason={row.skip_reason} />
        ) : (
          <RowValue value={formatAmount(row.sales_amount)} />
        )
      }
    />
  );
}

export function CellErrorRow({ error }) {
  const { t } = useTranslation();
  const position = t('imports.cellPosition', {
    row: error.row_number,
    column: error.column_letter,
  });
  const value = error.text
    ? t('imports.quotedValue', { text: error.text })
    : t('imports.emptyCell');
  return (
    <Row title={position} subtitle={joinParts(error.column_title, value)}>
      <Text variant="label" tone="error">
        {getFieldErrorMessage(error.cause)}
      </Text>
    </Row>
  );
}
