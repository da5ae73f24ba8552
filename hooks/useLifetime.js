import { tracker } from '../services/sharedTracker.js';
import { useFigures } from './useFigures.js';

export function useLifetime() {
  return useFigures(['lifetime'], () => tracker.lifetime()).data;
}
