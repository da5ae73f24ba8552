const PREFIX = 'journal:';
const FILE_LENGTH = 64 * 1024;

/**
 * The native module's journal, kept as strings in `files`: a plain object, or the browser's
 * localStorage. Offsets count characters where the phone's count bytes.
 */
export function createLocalJournal(files, clock) {
  const numbers = () =>
    Object.keys(files)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => Number(key.slice(PREFIX.length)))
      .sort((a, b) => a - b);
  let current = null;
  let lastContext = null;

  function beginFile() {
    // The first number comes from the clock, so that none is reused if the storage is cleared.
    current = PREFIX + ((numbers().at(-1) ?? clock.now()) + 1);
    files[current] = '';
    lastContext = null;
  }

  async function dropJournalBefore(limit) {
    for (const number of numbers().slice(0, -1)) {
      if (number < limit) delete files[PREFIX + number];
    }
  }

  return {
    append(record, context) {
      if (current === null || files[current].length > FILE_LENGTH) beginFile();
      const contextJson = JSON.stringify(context);
      const records =
        contextJson === lastContext
          ? [record]
          : [{ type: 'context', ts: record.ts, ...context }, record];
      files[current] += records.map((each) => `${JSON.stringify(each)}\n`).join('');
      lastContext = contextJson;
    },
    flush: async () => {},
    listJournal: async () =>
      numbers().map((number) => ({ number, size: files[PREFIX + number].length })),
    async readJournal(number, offset, limit) {
      const read = files[PREFIX + number].slice(offset, offset + limit);
      const text = read.slice(0, read.lastIndexOf('\n') + 1) || read;
      return { text, length: text.length };
    },
    dropJournalBefore,
    async wipeJournal() {
      beginFile();
      await dropJournalBefore(Infinity);
    },
  };
}
