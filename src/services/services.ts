import type { ComponentType } from 'react';
import type { Backend, Unsubscribe } from './backend';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileServices } from './files';
import type { PhoneServices } from './phone';
import type { PushChannel } from './push';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { WidgetServices } from './widgets';

/** Everything that touches a device or an address. An entry point hands it to `startApp`. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  phone: PhoneServices;
  files: FileServices;
  push: PushChannel;
  widgets: WidgetServices;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Reports whether the device has a network interface up. The server may still be unreachable. */
  watchNetwork(onChange: (isConnected: boolean) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  getRandomBytes(byteCount: number): Uint8Array;
  reportError(error: unknown): void;
}

let registeredServices: Services | null = null;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices() was called before startApp()');
  return registeredServices;
}
