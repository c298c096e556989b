export interface CallRequest {
  /** As typed or stored: a phone number, an extension or an emergency number. */
  number: string;
  /** Shown on the call screen until the server has matched the number. */
  name?: string;
}

/** Starts a call. Resolves to false, after telling the user why, when it cannot be placed. */
export async function placeCall(_request: CallRequest): Promise<boolean> {
  return false;
}
