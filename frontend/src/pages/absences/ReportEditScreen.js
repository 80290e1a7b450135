import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components';
import { parseReportValues, ReportFields } from './components/ReportFields';
import { useUpdateReport } from './hooks';

export function ReportEditScreen({ route }) {
  const { t } = useTranslation();
  const { id, employee, version, type, from, to, unfit_pct, note } = route.params.report;
  const updateReport = useUpdateReport();
  const form = useForm({
    defaultValues: {
      version,
      type,
      from,
      to,
      unfit_pct: type === 'other' ? '100' : String(unfit_pct),
      note,
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('reports.edit')}
      subtitle={employee.name}
      successMessage={t('common.saved')}
      onSubmit={(values) =>
        updateReport(id, { version: values.version, ...parseReportValues(values) })
      }
    >
      <ReportFields />
    </FormScreen>
  );
}
