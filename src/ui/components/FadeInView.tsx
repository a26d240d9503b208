import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/ui/tokens';

const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);

/** Fades in when added. Reanimated skips the animation when the system requests reduced motion. */
export function FadeInView(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTERING_ANIMATION} {...props} />;
}
