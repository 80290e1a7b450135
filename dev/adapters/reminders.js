/** A browser cannot schedule notifications, so the preview acts like a phone that denies them. */
export const reminders = {
  requestPermission: async () => false,
  scheduleReminder: async () => {},
  cancelReminder: async () => {},
  cancelAllReminders: async () => {},
  subscribeToResponses: () => () => {},
};
