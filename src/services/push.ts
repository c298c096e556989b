export type PushChannel = object;
