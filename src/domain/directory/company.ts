import { z } from 'zod';
import { emailSchema, languageSchema, makeNullable, nameSchema, timestampSchema } from '../fields';
import { countrySchema } from '../phoneNumber';

export const companySchema = z.object({
  id: z.string(),
  name: nameSchema,
  defaultCountry: countrySchema,
  timeZone: z.string(),
  language: languageSchema,
  mailEnabled: z.boolean(),
  /** Changes whenever the panel sends new SIP settings. Null while the company has no PBX. */
  sipUpdatedAt: makeNullable(timestampSchema),
});
export type Company = z.infer<typeof companySchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().refine(isTimeZone, 'must be an IANA time zone, such as Europe/Istanbul');

const iceUrlSchema = z.string().regex(/^(stun|turn)s?:\S{1,255}$/, 'must be a stun: or turn: URL');

export const sipSettingsSchema = z.object({
  url: z.url({ protocol: /^wss?$/ }).max(500),
  domain: z.string().regex(/^[A-Za-z0-9.-]{1,253}$/, 'must be a host name'),
  iceServers: z
    .array(
      z.object({
        urls: z.union([iceUrlSchema, z.array(iceUrlSchema).min(1).max(10)]),
        username: z.string().max(500).optional(),
        credential: z.string().max(500).optional(),
      }),
    )
    .max(10)
    .default([]),
});

export const mailboxSettingsSchema = z.object({
  address: emailSchema,
  user: z.string().min(1).max(254),
  password: z.string().min(1).max(500),
});
