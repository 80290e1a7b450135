import { t } from 'i18next';

export function formatWorkload(contract) {
  return contract.pay_type === 'hourly' ? t('payTypes.hourly') : `${contract.workload_pct}%`;
}
