/** The areas of the log, in the order of their filter pills. */
export const AREA_ICONS = {
  approvals: 'file-sign',
  documents: 'folder-outline',
  finance: 'wallet-outline',
  time: 'clock-outline',
  people: 'account-group-outline',
  tasks: 'checkbox-marked-circle-outline',
  company: 'domain',
};
