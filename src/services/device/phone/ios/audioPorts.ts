import { uniq } from 'es-toolkit';
import { Platform } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import { z } from 'zod';
import type { AudioRoute, AudioRoutes } from '@/services/phone';

/** CallKeep lists the speaker and the inputs. `Phone` is the built-in microphone, and an iPad has no earpiece. */
const ROUTES_BY_PORT_TYPE: Record<string, AudioRoute | undefined> = {
  Speaker: 'speaker',
  Phone: Platform.OS === 'ios' && Platform.isPad ? undefined : 'earpiece',
  Headset: 'wired',
  Bluetooth: 'bluetooth',
  CarAudio: 'bluetooth',
};

/** The library's types declare no result for `getAudioRoutes`. */
const portsSchema = z.array(z.object({ name: z.string(), type: z.string(), selected: z.boolean().default(false) }));

interface AudioPort {
  name: string;
  route: AudioRoute;
  isSelected: boolean;
}

/** Activates the audio session as a side effect, so call it only during a call. */
export async function readAudioPorts(): Promise<AudioPort[]> {
  return portsSchema.parse(await RNCallKeep.getAudioRoutes()).flatMap(({ name, type, selected }) => {
    const route = ROUTES_BY_PORT_TYPE[type];
    return route ? [{ name, route, isSelected: selected }] : [];
  });
}

export function toAudioRoutes(ports: AudioPort[]): AudioRoutes {
  const routes = ports.map(({ route }) => route);
  const current = ports.find(({ isSelected }) => isSelected)?.route;
  if (current) return { available: uniq(routes), current };
  // USB headsets and headphones without a microphone are not listed. They take the place of the earpiece.
  return { available: uniq([...routes.filter((route) => route !== 'earpiece'), 'wired']), current: 'wired' };
}
