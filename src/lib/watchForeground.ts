import { AppState } from 'react-native';

/** Calls `onForeground` each time the app becomes active. Returns the function that stops it. */
export function watchForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  return () => subscription.remove();
}
