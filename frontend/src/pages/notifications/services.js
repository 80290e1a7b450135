/** @returns {Promise<import('../../api/schema').NotificationPage>} */
export function fetchNotifications(api, cursor) {
  return api.get('/notifications', { cursor });
}

export async function fetchUnreadCount(api) {
  return (await api.get('/notifications/unread-count')).unread_count;
}

export function markNotificationRead(api, id) {
  return api.post(`/notifications/${id}/read`);
}

export function markRecordRead(api, recordId) {
  return api.post('/notifications/read', { record_id: recordId });
}

export function markAllRead(api) {
  return api.post('/notifications/read', {});
}

/** @returns {Promise<import('../../api/schema').NotificationSettings>} */
export function fetchSettings(api) {
  return api.get('/notifications/settings');
}

export function updateSettings(api, settings) {
  return api.put('/notifications/settings', settings);
}
