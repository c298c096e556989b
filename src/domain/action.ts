import type { z } from 'zod';

export const FUNCTIONS_REGION = 'europe-west1';

/** `link` needs no session. `mail` is separate from `app` so that slow IMAP requests never delay other actions. */
export type CallableName = 'link' | 'app' | 'mail';

/** The contract of one server operation, shared by the app and the Functions. */
export interface Action<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  callable: CallableName;
  name: string;
  input: Input;
  output: Output;
}

export function defineAction<Input extends z.ZodType, Output extends z.ZodType>(
  action: Omit<Action<Input, Output>, 'callable'> & { callable?: CallableName },
): Action<Input, Output> {
  return { callable: 'app', ...action };
}
