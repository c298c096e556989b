import { FUNCTIONS_REGION } from '@/domain/action';
import { PORTS, PROJECT_ID } from './ports';

/** The developer's LAN address, set only to reach the stack from a real phone. */
export const PHONE_HOST = process.env.AHIZE_DEV_HOST;

/** The address that every dev server binds to. */
export const HOST = PHONE_HOST ?? '127.0.0.1';

export const APP_URL = `http://localhost:${PORTS.app}`;
export const PANEL_URL = `http://${PHONE_HOST ?? 'localhost'}:${PORTS.panel}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
