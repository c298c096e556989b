/** Returns one cleanup that runs `cleanups` in order. */
export function combineCleanups(...cleanups: ((() => void) | undefined)[]): () => void {
  return () => cleanups.forEach((cleanUp) => cleanUp?.());
}
