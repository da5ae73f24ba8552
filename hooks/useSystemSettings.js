import { useMutation } from '@tanstack/react-query';
import { tracker } from '../services/sharedTracker.js';

const meta = { failure: 'Android’s settings did not open' };

export function useOpenAccessibilitySettings() {
  return useMutation({ meta, mutationFn: () => tracker.openAccessibilitySettings() });
}

export function useOpenNotificationSettings() {
  return useMutation({ meta, mutationFn: () => tracker.openNotificationSettings() });
}
