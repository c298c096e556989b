import { z } from 'zod';
import { defineAction } from '../action';
import { companySchema, sipSettingsSchema } from '../directory/company';
import { userSchema } from '../directory/user';
import { accessSchema } from './access';

/** The `reason` of a refused link code. */
export const linkRefusalSchema = z.enum(['unknown', 'expired', 'used']);
export type LinkRefusal = z.infer<typeof linkRefusalSchema>;

const codeSchema = z.string().max(200);

export const lookUpLinkCodeAction = defineAction({
  callable: 'link',
  name: 'lookUpLinkCode',
  input: z.object({ code: codeSchema }),
  output: z.object({ userName: z.string(), companyName: z.string(), extensionNumber: z.string() }),
});
export type LinkPreview = z.infer<typeof lookUpLinkCodeAction.output>;

export const redeemLinkCodeAction = defineAction({
  callable: 'link',
  name: 'redeemLinkCode',
  /** The phone generates `attemptSecret`, and repeats it to retry after a lost reply. */
  input: z.object({ code: codeSchema, attemptSecret: z.string().min(32).max(100) }),
  output: z.object({
    token: z.string(),
    uid: z.string(),
    access: accessSchema,
    extensionId: z.string(),
    user: userSchema,
    company: companySchema,
  }),
});
export type LinkResult = z.infer<typeof redeemLinkCodeAction.output>;

export const refreshTokenAction = defineAction({
  name: 'refreshToken',
  input: z.object({}),
  output: z.object({ token: z.string(), access: accessSchema }),
});

export const endSessionAction = defineAction({
  name: 'endSession',
  input: z.object({ mode: z.enum(['unlink', 'sign_out']) }),
  output: z.null(),
});

export const getServerTimeAction = defineAction({ name: 'getServerTime', input: z.object({}), output: z.number() });

const sipAccountSchema = sipSettingsSchema.extend({ extensionNumber: z.string(), password: z.string() });
export type SipAccount = z.infer<typeof sipAccountSchema>;

/** Returns null when the company has not configured a PBX. */
export const getSipAccountAction = defineAction({
  name: 'getSipAccount',
  input: z.object({}),
  output: sipAccountSchema.nullable(),
});
