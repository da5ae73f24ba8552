import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { replayTrace } from '../../scripts/node/replayTrace.js';
import { DEFAULT_SETTINGS } from '../../storage/settings.js';
import { scratchFolder } from './platform.js';

export function traceFile(content) {
  const path = join(scratchFolder(), 'trace.jsonl');
  writeFileSync(path, content);
  return path;
}

/** The totals of a trace with this content. */
export const replayText = (content, { settings, batch } = {}) =>
  replayTrace(traceFile(content), { ...DEFAULT_SETTINGS, ...settings }, batch);
