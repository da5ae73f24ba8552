import { readState, writeState } from '../../storage/savedState.js';
import { readDayWithTopApp } from '../../storage/reports.js';
import { lateNightWindow } from '../../tracking/nights.js';
import { deservesRoast, drawLine, holdLine } from '../../tracking/roasts/deck.js';
import { liveRoastReason, nextLiveCheck } from '../../tracking/roasts/live.js';
import { shownTier } from '../../tracking/roasts/tiers.js';
import { lineText } from '../../tracking/roasts/wording.js';
import { dateAt, nextInstantAt, wallTimeOn } from '../../utils/dates.js';
import { formatDistance } from '../../utils/distance.js';
import { readProgress } from '../recording/catchUp.js';
import { TODAY_LINK } from './links.js';

async function readToday(db, clock, now, settings) {
  const wall = wallTimeOn(clock, now);
  const day = await readDayWithTopApp(db, dateAt(wall));
  return { day, tier: shownTier(day.totalMm, lateNightWindow(settings).contains(wall)) };
}

/** Takes a line for a notification from the stored deck, and returns its id. */
export async function takeLine(db, tier, level) {
  const deck = drawLine(await readState(db, 'deck'), tier, level, Math.random);
  await writeState(db, 'deck', deck);
  return deck.lastId;
}

/** The line for Today, or null. */
export async function roastForToday(db, { clock }, settings) {
  const { day, tier } = await readToday(db, clock, clock.now(), settings);
  if (!deservesRoast(day, settings)) return null;
  const before = await readState(db, 'deck');
  const deck = holdLine(before, day, tier, settings.roastLevel, Math.random);
  if (deck !== before) await writeState(db, 'deck', deck);
  return lineText(deck.onToday.id, day, settings.units);
}

export const wantsLiveRoasts = (settings) => settings.liveRoasts && settings.roastLevel !== 'off';

/** Posts a live roast if one is due and `mayPost`, and returns when scrolling should next wake us. */
export async function sendDueRoast(db, { clock, notifier }, settings, mayPost) {
  if (!wantsLiveRoasts(settings)) return null;
  const now = clock.now();
  const { day, tier } = await readToday(db, clock, now, settings);
  const { last } = await readState(db, 'liveRoast');
  const moment = {
    now,
    totalMm: day.totalMm,
    stretch: (await readProgress(db)).rollup?.stretch,
    last: last && { ts: last.ts, tier: last.date === day.date ? last.tier : 0 },
  };

  const reason = mayPost && deservesRoast(day, settings) && liveRoastReason(moment);
  if (reason) {
    const id = await takeLine(db, tier, settings.roastLevel);
    const minutes = Math.floor((moment.stretch.end - moment.stretch.start) / 60_000);
    const title =
      reason === 'tier'
        ? `${formatDistance(day.totalMm, settings.units)} scrolled today`
        : `${minutes} minutes of scrolling`;
    // Noted before it is posted: a missed roast is better than one that breaks the limit.
    moment.last = { ts: now, tier: day.roastTier, date: day.date };
    await writeState(db, 'liveRoast', { last: moment.last });
    await notifier.schedule('roast', now, title, lineText(id, day, settings.units), {
      link: TODAY_LINK,
    });
  }
  return nextLiveCheck(moment, nextInstantAt('00:00', clock, now));
}
