/** Returns which full-screen call view covers the app, if any. It is also called while the phone is unlinked. */
export function useCallOverlay(): 'incoming' | 'in_call' | null {
  return null;
}
