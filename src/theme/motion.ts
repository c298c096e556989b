import { Easing, FadeIn, ReduceMotion } from 'react-native-reanimated';

const EASE_OUT = { easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.System };

/** For markers, switches and fades. */
export const SHORT_TIMING = { ...EASE_OUT, duration: 160 };
/** For sheets and full-screen transitions. */
export const LONG_TIMING = { ...EASE_OUT, duration: 220 };

export const FADE_IN = FadeIn.duration(SHORT_TIMING.duration);
