import { tracker } from '../services/sharedTracker.js';
import { useFigures } from './useFigures.js';

export function useRoast() {
  return useFigures(['roast'], () => tracker.roast()).data;
}
