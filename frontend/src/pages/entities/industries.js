export const INDUSTRY_ICONS = {
  hospitality: 'silverware-fork-knife',
  construction: 'hard-hat',
  services: 'briefcase-outline',
  other: 'shape-outline',
};
