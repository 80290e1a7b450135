import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { formatTerms } from '../termFormats';
import { getTermValues } from '../termValues';

const FIELD_NAME = 'working_time_model_id';

/** Chooses among several `models`, and copies the chosen one's terms into the form. */
export function ModelField({ models }) {
  const { t } = useTranslation();
  const { subscribe, setValue } = useFormContext();

  useEffect(() => {
    function copyTerms({ name, values }) {
      if (name !== FIELD_NAME) return;
      const model = models.find(({ id }) => id === values[FIELD_NAME]);
      for (const [termName, value] of Object.entries(getTermValues(model))) {
        setValue(termName, value);
      }
    }
    return subscribe({ name: FIELD_NAME, formState: { values: true }, callback: copyTerms });
  }, [models, setValue, subscribe]);

  if (models.length < 2) return null;
  const options = models.map((model) => ({
    value: model.id,
    label: model.name,
    description: formatTerms(model),
  }));
  return <SelectField name={FIELD_NAME} label={t('workingTime.model')} options={options} />;
}
