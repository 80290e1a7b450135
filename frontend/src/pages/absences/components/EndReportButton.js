import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { adapters } from '../../../adapters/registry';
import { OnlineButton, useAction } from '../../../components';
import { getToday, shiftDay } from '../../../utils/dates';
import { useUpdateReport } from '../hooks';

/** Gives an open report its last day. It proposes yesterday, as fits the first day back at work. */
export function EndReportButton({ report }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const updateReport = useUpdateReport();
  const action = useAction((to) => updateReport(report.id, { version: report.version, to }), {
    successMessage: t('common.saved'),
  });
  const yesterday = shiftDay(getToday(), -1);

  function confirmLastDay(day) {
    setIsPickerOpen(false);
    action.run(day);
  }

  return (
    <>
      <OnlineButton
        variant="tonal"
        icon="calendar-check-outline"
        label={t('reports.setLastDay')}
        isLoading={action.isRunning}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <adapters.DateTimePicker
          mode="date"
          title={t('absences.lastDay')}
          value={report.from > yesterday ? report.from : yesterday}
          onConfirm={confirmLastDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
