import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DateField, FormScreen, QueryScreen, SectionHeader } from '../../components';
import { EndDateField } from './components/EndDateField';
import { parsePayValues, PayFields } from './components/PayFields';
import { useCreateContract } from './hooks';
import { getMonth, getToday, shiftMonth } from '../../utils/dates';
import { useClientId } from '../../utils/useClientId';
import { ModelField } from '../workingTime/components/ModelField';
import { TermFields } from '../workingTime/components/TermFields';
import { useWorkingTimeModelsQuery } from '../workingTime/hooks';
import { getTermValues, parseTermValues } from '../workingTime/termValues';

function getDefaultValues(employee, correctedContract) {
  const contract = correctedContract ?? employee.contracts.at(-1);
  return {
    ...getTermValues(contract),
    valid_from: correctedContract?.valid_from ?? `${shiftMonth(getMonth(getToday()), 1)}-01`,
    valid_until: null,
    working_time_model_id: contract.working_time_model_id,
    pay_type: contract.pay_type,
    workload_pct: String(contract.workload_pct),
  };
}

function buildContract(values) {
  const { vacation_weeks, ...terms } = parseTermValues(values);
  return {
    ...terms,
    ...parsePayValues(values),
    ...(values.pay_type === 'monthly' && { vacation_weeks }),
    valid_from: values.valid_from,
    valid_until: values.valid_until,
    working_time_model_id: values.working_time_model_id,
  };
}

function ContractForm({ title, employee, contract, models }) {
  const { t } = useTranslation();
  const id = useClientId();
  const createContract = useCreateContract();
  const form = useForm({ defaultValues: getDefaultValues(employee, contract) });
  const [validFrom, payType] = useWatch({
    control: form.control,
    name: ['valid_from', 'pay_type'],
  });
  const replacesOtherContract = employee.contracts.some(
    (other) => other.valid_from === validFrom && other.id !== contract?.id,
  );
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={employee.name}
      successMessage={t('contracts.saved')}
      onSubmit={(values) =>
        createContract(employee.id, {
          ...buildContract(values),
          id,
          replaced_contract_id: contract?.id,
        })
      }
    >
      <Card>
        <DateField
          name="valid_from"
          label={t('contracts.validFrom')}
          icon="calendar-outline"
          warning={replacesOtherContract && t('contracts.replacementWarning')}
          hint={
            validFrom < getToday() ? t('contracts.recalculationHint') : t('contracts.validFromHint')
          }
        />
        {!employee.end_date && (
          <EndDateField
            name="valid_until"
            label={t('contracts.validUntil')}
            initialValue={validFrom}
            isClearable
          />
        )}
      </Card>
      <Card>
        <ModelField models={models} />
        <PayFields />
      </Card>
      <SectionHeader title={t('contracts.schedule')} />
      <Card>
        <TermFields hasVacation={payType === 'monthly'} />
      </Card>
    </FormScreen>
  );
}

/** Adds a contract to `employee`, or with the param `contract`, corrects that one. */
export function ContractFormScreen({ route }) {
  const { t } = useTranslation();
  const title = route.params.contract ? t('contracts.correctTitle') : t('contracts.change');
  return (
    <QueryScreen title={title} query={useWorkingTimeModelsQuery()}>
      {(models) => <ContractForm title={title} models={models} {...route.params} />}
    </QueryScreen>
  );
}
