/** The rows of the company section. Each opens the stack screen `route`. */
export const ENTITY_SETTINGS = [
  {
    route: 'EditEntity',
    titleKey: 'entities.details',
    icon: 'domain',
    permission: 'manage_entity',
  },
  {
    route: 'Locations',
    titleKey: 'locations.title',
    icon: 'map-marker-outline',
    permission: 'manage_entity',
  },
];
