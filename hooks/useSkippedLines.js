import { tracker } from '../services/sharedTracker.js';
import { useFigures } from './useFigures.js';

export function useSkippedLines() {
  return useFigures(['skipped-lines'], () => tracker.skippedLines()).data;
}
