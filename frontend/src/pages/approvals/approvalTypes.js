export const APPROVAL_TYPE_ICONS = {
  annual_accounts: 'chart-box-outline',
  tax_return: 'bank-outline',
  other: 'file-sign',
};
