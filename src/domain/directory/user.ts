import { z } from 'zod';
import {
  emailSchema,
  httpUrlSchema,
  idSchema,
  languageSchema,
  makeNullable,
  nameSchema,
  timestampSchema,
} from '../fields';

/** Keeps the token's claims under 1,000 bytes and department-by-status filters under Firestore's 30 disjunctions. */
const MAX_DEPARTMENTS_PER_USER = 10;
export const MAX_FAVORITE_COUNT = 4;

export const roleSchema = z.enum(['agent', 'manager', 'admin']);
export const availabilitySchema = z.enum(['available', 'break', 'off_shift']);
export type Availability = z.infer<typeof availabilitySchema>;

const notificationSettingsSchema = z.object({
  calls: z.boolean(),
  chats: z.boolean(),
  leads: z.boolean(),
  team: z.boolean(),
});
export type NotificationType = keyof z.infer<typeof notificationSettingsSchema>;

/** The fields that the web panel controls. */
export const userInputSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  role: roleSchema,
  departmentIds: z.array(idSchema).max(MAX_DEPARTMENTS_PER_USER),
  language: languageSchema,
  avatarUrl: makeNullable(httpUrlSchema),
});

export const userSchema = userInputSchema.extend({
  id: z.string(),
  deleted: z.boolean(),
  /** `name` without case and accents, for ordering and prefix search. */
  sortName: z.string(),
  extensionId: makeNullable(z.string()),
  extensionNumber: makeNullable(z.string()),
  /** The call that is ringing on or connected to this user's phone. It is void after `expiresAt`. */
  activeCall: makeNullable(z.object({ callId: z.string(), expiresAt: timestampSchema })),
  availability: availabilitySchema,
  notificationSettings: notificationSettingsSchema,
  favoriteIds: z.array(z.string()),
  isOnline: z.boolean(),
  hasMicrophone: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** The fields that the rules let users write on their own document. */
export type OwnUserFields = Pick<
  User,
  'language' | 'availability' | 'notificationSettings' | 'favoriteIds' | 'isOnline' | 'hasMicrophone'
>;
