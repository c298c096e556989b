import { create } from 'zustand';
import type { NotificationPermission } from '@/services/push';
import { getServices } from '@/services/services';

/** `permission` is null until the system has answered. */
export const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({ permission: null }));

export async function refreshNotificationPermission(): Promise<void> {
  usePermissionStore.setState({ permission: await getServices().push.tray.getPermission() });
}

export async function requestNotificationPermission(): Promise<void> {
  usePermissionStore.setState({ permission: await getServices().push.tray.requestPermission() });
}
