import { v4 as generateUuid } from 'uuid';
import { getServices } from './services';

export function createId(): string {
  // Hermes has no Web Crypto, so uuid needs the random bytes handed to it.
  return generateUuid({ random: getServices().getRandomBytes(16) });
}
