import type { TFunction } from 'i18next';
import { z } from 'zod';
import { MIN_POLL_OPTION_COUNT, pollInputSchema } from '@/domain/chats/message';
import { collapseWhitespace } from '@/domain/text';
import { createTextField } from '@/lib/formFields';

const optionTextSchema = pollInputSchema.shape.options.element.or(z.literal(''));

/** Validates the poll form, with a message for each field, and gives a `PollInput`. Spare empty options are dropped. */
export function createPollFormSchema(t: TFunction) {
  const optionsSchema = z
    .array(z.object({ text: createTextField(optionTextSchema) }))
    .superRefine((options, context) => {
      const texts = options.map(({ text }) => collapseWhitespace(text).toLowerCase());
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
      question: createTextField(pollInputSchema.shape.question, t('chats.poll.questionRequired')),
      options: optionsSchema,
    })
    .pipe(pollInputSchema);
}
