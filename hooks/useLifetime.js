import { tracker } from '../services/app.js';
import { useFigures } from './useFigures.js';

export function useLifetime() {
  return useFigures(['lifetime'], () => tracker.lifetime()).data;
}
