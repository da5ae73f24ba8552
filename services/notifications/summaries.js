import { readState, writeState } from '../../storage/savedState.js';
import { readDayWithTopApp } from '../../storage/reports.js';
import { deservesRoast } from '../../tracking/roasts/deck.js';
import { lineText } from '../../tracking/roasts/wording.js';
import { SESSION_GAP_MS } from '../../tracking/rollup/spans.js';
import { midnightText, morningText, settleSummary } from '../../tracking/summaries.js';
import { dateOfDay, lastDayReaching, nextInstantAt, wallTimeOn } from '../../utils/dates.js';
import { readProgress } from '../recording/catchUp.js';
import { dayLink } from './links.js';
import { takeLine } from './roasts.js';

const RECHECK_MS = 30_000;

/** The time of day of each summary, or false for one that is off. */
const summaryTimes = (settings) => ({
  midnight: settings.midnightSummary && '00:00',
  morning: settings.morningReport && settings.morningTime,
});

export function nextSummaryAt(settings, clock, now) {
  const times = Object.values(summaryTimes(settings)).filter(Boolean);
  return times.length ? Math.min(...times.map((time) => nextInstantAt(time, clock, now))) : null;
}

/** Posts the midnight summary, or corrects the one `posted`. Returns what is needed to correct it. */
async function postMidnight(db, { clock, notifier }, settings, date, posted) {
  const day = await readDayWithTopApp(db, date);
  if (day.totalMm === posted?.totalMm) return posted;

  let lineId;
  if (deservesRoast(day, settings)) {
    const sameTier = posted?.tier === day.roastTier && posted.level === settings.roastLevel;
    lineId =
      (sameTier && posted.lineId) || (await takeLine(db, day.roastTier, settings.roastLevel));
  }
  const roast = lineId && lineText(lineId, day, settings.units);
  const { title, body } = midnightText(day, roast, settings.units);
  await notifier.schedule('midnight', clock.now(), title, body, {
    link: dayLink(date),
    onlyIfShowing: posted !== undefined,
  });
  return { totalMm: day.totalMm, tier: day.roastTier, level: settings.roastLevel, lineId };
}

async function postMorning(db, { clock, notifier }, settings, date) {
  const { title, body } = morningText(await readDayWithTopApp(db, date), settings.units);
  await notifier.schedule('morning', clock.now(), title, body, { link: dayLink(date) });
}

const POST = { midnight: postMidnight, morning: postMorning };

/**
 * Sends each summary that has fallen due by `now`, from totals that are already caught up. Returns
 * when to look again if the midnight summary may yet need correcting, or else null.
 */
export async function sendDueSummaries(db, deps, settings, now) {
  const wall = wallTimeOn(deps.clock, now);
  const sent = await readState(db, 'summaries');

  for (const [id, time] of Object.entries(summaryTimes(settings))) {
    if (time) {
      const { send, lastDay } = settleSummary(sent[id]?.lastDay, lastDayReaching(time, wall));
      let posted = lastDay === sent[id]?.lastDay ? sent[id].posted : undefined;
      if (send || posted) {
        posted = await POST[id](db, deps, settings, dateOfDay(lastDay - 1), posted);
      }
      sent[id] = { lastDay, posted };
    } else {
      delete sent[id];
    }
    await writeState(db, 'summaries', sent);
  }

  // A session is split by time, so the day that it began on is not final until it has ended.
  const session = (await readProgress(db)).rollup?.sessions.open;
  const unfinished =
    sent.midnight?.posted &&
    session?.parts[0].day < sent.midnight.lastDay &&
    Math.abs(now - session.end) <= SESSION_GAP_MS;
  return unfinished ? now + RECHECK_MS : null;
}
