const PREFIX = 'journal:';
const FILE_LENGTH = 64 * 1024;

/**
 * The native module's journal, kept as strings in `files`: a plain object, or the browser's
 * localStorage. Offsets count characters where the phone's count bytes.
 */
export function createLocalJournal(files) {
  const writer = Math.random().toString(16).slice(2);
  const names = () =>
    Object.keys(files)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length))
      .sort((a, b) => parseInt(a) - parseInt(b));
  let lastNumber = 0;
  let current = null;
  let currentLength = 0;
  let lastContext = null;

  function beginFile() {
    lastNumber = Math.max(lastNumber, parseInt(names().at(-1) ?? 0)) + 1;
    current = `${lastNumber}-${writer}`;
    files[PREFIX + current] = '';
    lastContext = null;
  }

  async function dropJournalFiles(dropped) {
    for (const name of dropped) if (name !== current) delete files[PREFIX + name];
  }

  async function finishJournalFile() {
    current = null;
  }

  return {
    append(record, context) {
      const isIntact = current !== null && files[PREFIX + current]?.length === currentLength;
      if (!isIntact || currentLength > FILE_LENGTH) beginFile();
      const contextJson = JSON.stringify(context);
      const records =
        contextJson === lastContext
          ? [record]
          : [{ type: 'context', ts: record.ts, ...context }, record];
      files[PREFIX + current] += records.map((each) => `${JSON.stringify(each)}\n`).join('');
      currentLength = files[PREFIX + current].length;
      lastContext = contextJson;
    },
    flush: async () => {},
    listJournal: async () =>
      names().map((name) => ({
        name,
        size: files[PREFIX + name].length,
        finished: name !== current,
      })),
    async readJournal(name, offset, limit) {
      const read = files[PREFIX + name].slice(offset, offset + limit);
      const text = read.slice(0, read.lastIndexOf('\n') + 1) || read;
      return { text, length: text.length };
    },
    finishJournalFile,
    dropJournalFiles,
    async wipeJournal() {
      await finishJournalFile();
      await dropJournalFiles(names());
    },
  };
}
