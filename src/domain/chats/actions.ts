import { z } from 'zod';
import { defineAction } from '../action';
import { idSchema } from '../fields';
import { contentTypeSchema, fileNameSchema } from '../files/fileRules';

/** The `reason` of the refusal to give a chat to a user who is off shift. */
export const ASSIGNEE_OFF_SHIFT_REASON = 'assignee_off_shift';

/** The owner passes a chat, or a manager reassigns it, within its department. A null `assigneeId` is the queue. */
export const assignChatAction = defineAction({
  name: 'assignChat',
  input: z.object({ chatId: idSchema, assigneeId: idSchema.nullable() }),
  output: z.null(),
});

/** The owner passes a chat to another department's queue. */
export const moveChatAction = defineAction({
  name: 'moveChat',
  input: z.object({ chatId: idSchema, departmentId: idSchema }),
  output: z.null(),
});

const messageAddressSchema = z.object({ chatId: idSchema, messageId: idSchema });

export const uploadInputSchema = z.object({
  fileName: fileNameSchema,
  contentType: contentTypeSchema,
  bytes: z.int().nonnegative(),
});
export type UploadInput = z.infer<typeof uploadInputSchema>;

/** Returns where to PUT the file's bytes, and the headers that the signature covers. */
export const createChatUploadAction = defineAction({
  name: 'createChatUpload',
  input: messageAddressSchema.extend(uploadInputSchema.shape),
  output: z.object({ uploadUrl: z.string(), headers: z.record(z.string(), z.string()) }),
});

/** Checks the uploaded file and writes its message. Repeating it changes nothing. */
export const sendChatFileAction = defineAction({
  name: 'sendChatFile',
  input: messageAddressSchema.extend({ fileName: fileNameSchema }),
  output: z.null(),
});

export const getChatFileLinkAction = defineAction({
  name: 'getChatFileLink',
  input: messageAddressSchema,
  output: z.object({ url: z.string(), expiresAt: z.number() }),
});
