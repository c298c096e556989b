import { z } from 'zod';
import { create } from 'zustand';
import { parseStoredJson } from '@/lib/json';
import { getServices } from '@/services/services';

const STORAGE_KEY = 'ahize/device/v1/preferences';

const preferencesSchema = z.object({ appearance: z.enum(['system', 'light', 'dark']) });
export type DevicePreferences = z.infer<typeof preferencesSchema>;

/** Choices that belong to the device, and outlast a session. */
export const useDevicePreferences = create<DevicePreferences>(() => ({ appearance: 'system' }));

export async function loadDevicePreferences(): Promise<void> {
  const [entry] = await getServices().storage.readEntries(STORAGE_KEY);
  useDevicePreferences.setState(parseStoredJson(entry?.[1], preferencesSchema) ?? {});
}

export function saveDevicePreferences(changes: Partial<DevicePreferences>): Promise<void> {
  useDevicePreferences.setState(changes);
  return getServices().storage.writeEntry(STORAGE_KEY, JSON.stringify(useDevicePreferences.getState()));
}
