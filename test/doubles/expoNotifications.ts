// The part of expo-notifications that the app calls. As on iOS, a request replaces any other of the same identifier.

export const system = {
  channels: new Map(),
  pending: new Map(),
  presented: new Map(),
  permission: null,
  lastResponse: null,
  reset() {
    for (const map of [this.channels, this.pending, this.presented]) map.clear();
    this.lastResponse = null;
  },
};

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };
export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };

export async function scheduleNotificationAsync(request) {
  system.pending.delete(request.identifier);
  (request.trigger.type ? system.pending : system.presented).set(request.identifier, request);
}

export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async (id, channel) => system.channels.set(id, channel);
export const getPermissionsAsync = async () => system.permission;
export const cancelAllScheduledNotificationsAsync = async () => system.pending.clear();
export const dismissAllNotificationsAsync = async () => system.presented.clear();
export const addNotificationResponseReceivedListener = () => ({ remove: () => undefined });
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
