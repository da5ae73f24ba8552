import { closeSync, openSync, readdirSync, readSync, statSync } from 'node:fs';
import { join } from 'node:path';

const [LF, CR] = [10, 13];
const SCAN_BYTES = 64 * 1024;

function readBytes(path, offset, length) {
  const bytes = Buffer.allocUnsafe(length);
  const descriptor = openSync(path);
  try {
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}

function tracePaths(path) {
  const stats = statSync(path);
  if (stats.isFile()) return [path];
  if (!stats.isDirectory()) throw new Error('it is neither a file nor a folder');
  const names = readdirSync(path).filter((name) => /^\d+(-\w+)?\.jsonl$/.test(name));
  if (names.length === 0) throw new Error('the folder holds no journal files, such as 1.jsonl');
  return names.sort((a, b) => parseInt(a) - parseInt(b)).map((name) => join(path, name));
}

/**
 * A recorder whose journal is a trace file, or a folder of journal files, which it never changes.
 * The journal starts empty and grows with each step of `play`.
 */
export function createTraceRecorder(path) {
  const paths = tracePaths(path);
  const sizes = [];
  let growing = 0;

  function* growByLines(index, size, linesPerStep) {
    let lines = 0;
    for (let offset = 0; offset < size; offset += SCAN_BYTES) {
      const bytes = readBytes(paths[index], offset, SCAN_BYTES);
      for (let end = bytes.indexOf(LF); end !== -1; end = bytes.indexOf(LF, end + 1)) {
        sizes[index] = offset + end + 1;
        if (++lines % linesPerStep === 0) yield;
      }
    }
  }

  return {
    /** Pauses after every `linesPerStep` lines, if given, and at the end. */
    *play(linesPerStep) {
      for (const [index, file] of paths.entries()) {
        const { size } = statSync(file);
        growing = index;
        if (linesPerStep) yield* growByLines(index, size, linesPerStep);
        sizes[index] = size;
      }
      // The last file is then finished too, so its last line needs no line end.
      growing = null;
      yield;
    },
    listJournal: async () =>
      sizes.map((size, index) => ({ name: `${index + 1}`, size, finished: index !== growing })),
    async readJournal(name, offset, limit) {
      const available = sizes[name - 1] - offset;
      const bytes = readBytes(paths[name - 1], offset, Math.min(limit, available));
      const length = bytes.lastIndexOf(LF) + 1 || bytes.lastIndexOf(CR) + 1 || bytes.length;
      return { text: bytes.toString('utf8', 0, length), length };
    },
    flush: async () => {},
    dropJournalFiles: async () => {},
    appLabels: async () => ({}),
  };
}
