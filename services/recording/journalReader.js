import { MAX_LINE_LENGTH } from '../../tracking/records.js';

/** About 2,000 records: few enough to keep the screen responsive, and enough to share a commit. */
const CHUNK_BYTES = 384 * 1024;
/** With this much room, a read that holds no line end is inside a line past the limit. */
const ROOM_FOR_A_LINE = 4 * MAX_LINE_LENGTH;

export const JOURNAL_START = { file: 0, offset: 0, inLongLine: false };

/**
 * Reads the next chunk of lines after `position`, across files. The newest file may be in the
 * middle of a write, so it is read only up to its last line end. Of an overlong line, only the
 * first piece is returned. `more` says whether the chunk ended before the journal did.
 */
export async function readJournalChunk(recorder, position) {
  const files = (await recorder.listJournal()).filter(({ number }) => number >= position.file);
  let { file, offset, inLongLine } = position;
  let lines = [];
  let room = CHUNK_BYTES;
  const result = (more) => ({ lines, position: { file, offset, inLongLine }, more });

  for (const { number, size } of files) {
    if (number !== file) [file, offset, inLongLine] = [number, 0, false];
    const finished = number !== files.at(-1).number;

    while (offset < size) {
      if (room < ROOM_FOR_A_LINE) return result(true);
      const { text, length } = await recorder.readJournal(file, offset, room);
      if (length === 0) break;
      const pieces = text.replaceAll('\r', '\n').split('\n');
      const ended = pieces.at(-1) === '';
      if (!ended && !finished && length < room) break;

      lines = lines.concat(inLongLine ? pieces.slice(1) : pieces);
      inLongLine = !ended;
      offset += length;
      room -= length;
    }
  }
  return result(false);
}
