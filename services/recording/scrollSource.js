import { createMeter } from '../../tracking/measure/meter.js';
import { parseRecord } from '../../tracking/records.js';
import { JOURNAL_START, readJournalChunk } from './journalReader.js';

const FIRST_CHECKPOINT = { position: JOURNAL_START, hasContext: false, meter: undefined };

/**
 * The app's view of a recorder: the native module on a phone, or a local stand-in. It turns the
 * journal into measured events, `{ type: 'scroll', ts, packageName, deltaPx, axis, distanceMm,
 * estimated }`, and passes the other records on as they are.
 *
 * A recorder drops excluded apps as it captures. `ignoredPackages` does that for a finished trace.
 */
export function createScrollSource(recorder, { ignoredPackages = [] } = {}) {
  const ignored = new Set(ignoredPackages);
  const ignores = ignored.size > 0;
  let listeners = [];
  let delivering = false;

  function deliver(lines, checkpoint) {
    const meter = createMeter(checkpoint.meter);
    let { hasContext } = checkpoint;
    let skippedLines = 0;

    for (let index = 0, count = lines.length; index < count; index++) {
      // Trimming also takes off a byte-order mark.
      const line = lines[index].trim();
      if (line === '') continue;
      let event = parseRecord(line);
      // Before the first context there is no display or time zone to place a record in.
      if (event === null || !(hasContext ||= event.type === 'context')) {
        skippedLines += 1;
        continue;
      }
      if (ignores && ignored.has(event.packageName)) continue;

      const { type } = event;
      if (type === 'scroll') event = meter.measure(event);
      else if (type === 'context') meter.setDisplay(event);
      else if (type === 'start') meter.restart();
      if (event !== null) for (let at = 0; at < listeners.length; at++) listeners[at](event);
    }
    return { skippedLines, hasContext, meter: meter.save() };
  }

  return {
    /** `start` and `stop` govern delivery to JavaScript. Recording goes on regardless. */
    start() {
      delivering = true;
    },
    stop() {
      delivering = false;
    },
    onEvent(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    status: () => recorder.status(),
    isEnabled: async () => (await recorder.status()).service === 'running',
    flush: () => recorder.flush(),

    /**
     * Delivers the next chunk of events after `checkpoint`, and returns the checkpoint after them,
     * or null if there is nothing new. The same checkpoint always leads to the same events.
     */
    async read(checkpoint = FIRST_CHECKPOINT) {
      if (!delivering) return null;
      const { lines, position, more } = await readJournalChunk(recorder, checkpoint.position);
      const { file, offset } = checkpoint.position;
      if (position.file === file && position.offset === offset) return null;
      const { skippedLines, ...state } = deliver(lines, checkpoint);
      return { checkpoint: { position, ...state }, skippedLines, more };
    },
    /** Everything before `checkpoint` is safely stored, so its files may go. */
    acknowledge: (checkpoint) => recorder.dropJournalBefore(checkpoint.position.file),
    wipe: () => recorder.wipeJournal(),
    configure: (config) => recorder.configure(config),
    appLabels: (packageNames) => recorder.appLabels(packageNames),
  };
}
