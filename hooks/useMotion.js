import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';

/** Whether motion is reduced, read on each return to the app. Reanimated reads it only once. */
export function useMotion() {
  const atFirst = useReducedMotion();
  const { data: isReduced = atFirst } = useQuery({
    queryKey: ['reduced-motion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
  });
  return { isReduced, mode: isReduced ? ReduceMotion.Always : ReduceMotion.Never };
}
