import { tracker } from '../services/app.js';
import { useFigures } from './useFigures.js';

export function useRoast() {
  return useFigures(['roast'], () => tracker.roast()).data;
}
