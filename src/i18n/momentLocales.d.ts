// moment ships no typings for its locale files, which are imported only for their side effect.
declare module 'moment/locale/*';
