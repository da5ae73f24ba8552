import { tracker } from '../services/app.js';
import { useFigures } from './useFigures.js';

export function useSkippedLines() {
  return useFigures(['skipped-lines'], () => tracker.skippedLines()).data;
}
