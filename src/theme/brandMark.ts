export const BRAND_NAME = 'Ahize';
export const BRAND_MARK_VIEW_BOX = '0 0 96 96';

/** A handset resting on a lowercase a. Fill with the even-odd rule. */
export const BRAND_MARK_PATHS = [
  'M6 30C6 16 26 9 48 9s42 7 42 21v5a5 5 0 0 1-5 5H73a5 5 0 0 1-5-5v-4a4 4 0 0 0-3-3.9c-10-2.8-24-2.8-34 0a4 4 0 0 0-3 3.9v4a5 5 0 0 1-5 5H11a5 5 0 0 1-5-5z',
  'M48 38a25 25 0 0 1 25 25v21a4 4 0 0 1-4 4H48a25 25 0 0 1 0-50zm0 15a10 10 0 1 0 0 20 10 10 0 0 0 0-20z',
];
