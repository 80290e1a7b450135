import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components';
import { STATUS_APPEARANCES, STATUSES } from '../statuses';

export function useStatusOptions() {
  const { t } = useTranslation();
  return STATUSES.map((value) => ({
    value,
    label: t(`tasks.statuses.${value}`),
    ...STATUS_APPEARANCES[value],
  }));
}

export function StatusSheet({ task, onMove, onDismiss }) {
  const { t } = useTranslation();

  function selectStatus(status) {
    onDismiss();
    onMove(task, status);
  }

  return (
    <OptionSheet
      title={t('tasks.moveTo')}
      options={useStatusOptions()}
      selectedValues={[task.status]}
      onSelect={selectStatus}
      onDismiss={onDismiss}
    />
  );
}
