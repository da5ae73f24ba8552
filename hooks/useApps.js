import { tracker } from '../services/sharedTracker.js';
import { useFigures } from './useFigures.js';

export function useApps(start, end) {
  return useFigures(['apps', start, end], () => tracker.apps(start, end));
}
