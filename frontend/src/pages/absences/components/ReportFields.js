import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DateField,
  FieldFrame,
  FieldRow,
  IntegerField,
  Notice,
  SegmentedField,
  TextField,
} from '../../../components';
import { getToday } from '../../../utils/dates';
import { parseInteger } from '../../../utils/numbers';
import { validateLastDay } from '../days';
import { REPORT_TYPES } from '../kinds';

// A queued report gets no answer from the server, so the form checks these limits itself.
const MAX_NOTE_LENGTH = 2000;
const PERCENTAGE_RANGE = { min: 0, max: 100 };

export function parseReportValues({ type, from, to, unfit_pct, note }) {
  return { type, from, to, note, unfit_pct: type === 'other' ? 0 : parseInteger(unfit_pct) };
}

/** `children` are further fields. */
export function ReportFields({ children }) {
  const { t } = useTranslation();
  const [type, from, to] = useWatch({ name: ['type', 'from', 'to'] });

  function validatePercentage(text) {
    const percentage = parseInteger(text);
    if (percentage === null) return t('fieldErrors.invalid_integer');
    return percentage <= PERCENTAGE_RANGE.max || t('fieldErrors.out_of_range', PERCENTAGE_RANGE);
  }

  return (
    <>
      <Card>
        <SegmentedField
          name="type"
          label={t('absences.type')}
          options={REPORT_TYPES.map((value) => ({ value, label: t(`reports.types.${value}`) }))}
          hint={type === 'other' && t('reports.otherHint')}
        />
        <FieldFrame hint={!to && t('reports.openEndHint')}>
          <FieldRow>
            <DateField name="from" label={t('absences.firstDay')} />
            <DateField
              name="to"
              label={t('absences.lastDay')}
              initialValue={from > getToday() ? from : getToday()}
              isClearable
              validate={validateLastDay}
            />
          </FieldRow>
        </FieldFrame>
        {type !== 'other' && (
          <IntegerField
            name="unfit_pct"
            label={t('reports.unfitField')}
            isRequired
            validate={validatePercentage}
          />
        )}
      </Card>
      <Card>
        <TextField name="note" label={t('absences.note')} multiline maxLength={MAX_NOTE_LENGTH} />
        {children}
        <Notice tone="neutral" icon="lock-outline" message={t('reports.privacy')} />
      </Card>
    </>
  );
}
