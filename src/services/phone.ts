export type PhoneServices = object;
