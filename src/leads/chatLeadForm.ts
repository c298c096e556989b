import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js';
import { find as findLinks } from 'linkifyjs';
import { z } from 'zod';
import type { ChatMessage } from '@/domain/chats/message';
import { emailSchema, MAX_NAME_LENGTH } from '@/domain/fields';
import { MAX_LEAD_MESSAGE_LENGTH } from '@/domain/leads/lead';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { translate } from '@/i18n/i18n';

/** A greeting often comes before the request itself. */
const OPENING_MESSAGE_COUNT = 2;

export function createChatLeadSchema(defaultCountry: CountryCode) {
  const trimmedText = z.string().trim();
  const tooLong = translate('leads.fromChat.errors.tooLong');
  return z.object({
    name: trimmedText.min(1, translate('leads.fromChat.errors.name')).max(MAX_NAME_LENGTH, tooLong),
    phone: trimmedText.refine(
      (text) => !text || parsePhoneNumber(text, defaultCountry),
      translate('leads.fromChat.errors.phone'),
    ),
    email: trimmedText.refine(
      (text) => !text || emailSchema.safeParse(text).success,
      translate('leads.fromChat.errors.email'),
    ),
    message: trimmedText.max(MAX_LEAD_MESSAGE_LENGTH, tooLong),
  });
}
export type ChatLeadValues = z.infer<ReturnType<typeof createChatLeadSchema>>;

/** Fills the form with what the visitor wrote in `messages`, which are newest first. Their latest phone and email win. */
export function prefillChatLead(
  visitorName: string,
  messages: readonly Pick<ChatMessage, 'sender' | 'body'>[],
  defaultCountry: CountryCode,
): ChatLeadValues {
  const bodies = messages.flatMap(({ sender, body }) => (sender === 'visitor' && body ? [body] : [])).reverse();
  const phones = bodies.flatMap((body) => findPhoneNumbersInText(body, defaultCountry));
  const emails = bodies.flatMap((body) => findLinks(body, 'email'));
  return {
    name: visitorName,
    phone: phones.at(-1)?.number.formatInternational() ?? '',
    email: emails.at(-1)?.value ?? '',
    message: bodies.slice(0, OPENING_MESSAGE_COUNT).join('\n'),
  };
}
