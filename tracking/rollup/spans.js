import { millisecondsInDay } from 'date-fns/constants';
import { dayAt } from '../../utils/dates.js';

/*
 * A span is a scroll session or a typing burst: one app's events, from the first to the last.
 * Its `parts` say how many of its milliseconds fell on each local day.
 */

export const SESSION_GAP_MS = 10_000;
export const BURST_GAP_MS = 3000;

function openSpan(id, packageName, ts, wall) {
  return {
    id,
    packageName,
    start: ts,
    end: ts,
    endWall: wall,
    distanceUm: 0,
    estimatedUm: 0,
    parts: [{ day: dayAt(wall), ms: 0 }],
  };
}

function extendSpan(span, ts, wall) {
  const part = span.parts[span.parts.length - 1];
  const elapsed = ts - span.end;
  const day = dayAt(wall);
  if (day === part.day) {
    part.ms += elapsed;
  } else {
    // The date changed at midnight, or else because the zone did, at a moment that is not known.
    const beforeMidnight = Math.min(elapsed, (part.day + 1) * millisecondsInDay - span.endWall);
    part.ms += beforeMidnight;
    span.parts.push({ day, ms: elapsed - beforeMidnight });
  }
  span.end = ts;
  span.endWall = wall;
}

/** Shares a span's distance between its days in proportion to time, losing nothing to rounding. */
export function splitByTime(span) {
  let { distanceUm, estimatedUm } = span;
  let msLeft = span.end - span.start;
  return span.parts.map(({ day, ms }) => {
    const share = ms < msLeft ? ms / msLeft : 1;
    const part = {
      day,
      ms,
      distanceUm: Math.round(distanceUm * share),
      estimatedUm: Math.round(estimatedUm * share),
    };
    distanceUm -= part.distanceUm;
    estimatedUm -= part.estimatedUm;
    msLeft -= ms;
    return part;
  });
}

/**
 * Follows one kind of span through a batch. `post(span, sign)` enters a span in the ledger. A span
 * left open by the last batch was posted as it stood then, so it is taken back and posted anew.
 */
export function followSpans(saved = { nextId: 1, open: null }, gapMs, post) {
  let { nextId, open } = saved;
  const closed = [];
  if (open) post(open, -1);

  function close() {
    if (open) closed.push(open);
    open = null;
  }

  return {
    close,
    closeUnlessIn(packageName) {
      if (open !== null && open.packageName !== packageName) close();
    },
    /** The span that this event belongs to. */
    add(packageName, ts, wall) {
      if (open !== null && open.packageName === packageName && ts - open.end <= gapMs) {
        extendSpan(open, ts, wall);
      } else {
        close();
        open = openSpan(nextId++, packageName, ts, wall);
      }
      return open;
    },
    finish() {
      const spans = open ? [...closed, open] : closed;
      for (const span of spans) post(span, 1);
      return { spans, state: { nextId, open } };
    },
  };
}
