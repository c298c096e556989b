import { z } from 'zod';
import { translate } from '@/i18n/i18n';

/** Checks typed text against a domain `schema`, and words the failure for the user: too long, or else `message`. */
export function createTextField(schema: z.ZodType, message?: string) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const [issue] = schema.safeParse(text).error?.issues ?? [];
      if (!issue) return;
      const isTooLong = issue.code === 'too_big';
      context.addIssue({
        code: 'custom',
        message: isTooLong
          ? translate('common.form.tooLong', { length: text.length, maxLength: Number(issue.maximum) })
          : message,
      });
    });
}
