import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_QUESTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
  pollInputSchema,
} from '@/domain/chats/message';

function createLineSchema(t: TFunction, maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: ({ input }) => t('common.form.tooLong', { length: String(input).length, maxLength }) });
}

/** Validates the poll form, with a message for each field, and gives a `PollInput`. Spare empty options are dropped. */
export function createPollFormSchema(t: TFunction) {
  const optionsSchema = z
    .array(z.object({ text: createLineSchema(t, MAX_POLL_OPTION_LENGTH) }))
    .superRefine((options, context) => {
      const texts = options.map(({ text }) => text.toLowerCase());
      const hasEnoughOptions = texts.filter(Boolean).length >= MIN_POLL_OPTION_COUNT;
      texts.forEach((text, index) => {
        const addIssue = (message: string) => context.addIssue({ code: 'custom', path: [index, 'text'], message });
        if (!text && !hasEnoughOptions && index < MIN_POLL_OPTION_COUNT) addIssue(t('chats.poll.optionRequired'));
        if (text && texts.indexOf(text) < index) addIssue(t('chats.poll.optionRepeated'));
      });
    })
    .transform((options) => options.map(({ text }) => text).filter(Boolean));

  return z
    .object({
      question: createLineSchema(t, MAX_POLL_QUESTION_LENGTH).min(1, t('chats.poll.questionRequired')),
      options: optionsSchema,
    })
    .pipe(pollInputSchema);
}
