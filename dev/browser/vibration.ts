/** Chromium logs an error when a page vibrates before its first tap, as the app does for a warning at start-up. */
export function skipVibrationUntilFirstTap(): void {
  if (!('vibrate' in navigator)) return;
  const vibrate = navigator.vibrate.bind(navigator);
  Object.assign(navigator, {
    vibrate: (pattern: VibratePattern) => navigator.userActivation.hasBeenActive && vibrate(pattern),
  });
}
