import { wallTime } from '../../utils/dates.js';
import { lateNightWindow } from '../nights.js';
import { createLedger } from './ledger.js';
import { BURST_GAP_MS, followSpans, SESSION_GAP_MS, splitByTime } from './spans.js';
import { followWake } from './wake.js';

/** A stretch is nearly unbroken scrolling in any apps: long enough a pause to watch one clip. */
export const STRETCH_GAP_MS = 90_000;

/**
 * Turns one batch of measured events into rows and additions to the totals. `saved` is the `state`
 * that the last batch finished with, so the totals do not depend on where batches begin and end.
 */
export function createRollup(saved = {}, settings) {
  let { utcOffsetMinutes = 0, lastTs = 0, stretch = null } = saved;
  const lateNight = lateNightWindow(settings);
  const ledger = createLedger();
  const scrollEvents = [];
  const screenEvents = [];

  const sessions = followSpans(saved.sessions, SESSION_GAP_MS, (session, sign) => {
    for (const part of splitByTime(session)) {
      const app = ledger.forApp(part.day, session.packageName);
      app.distanceUm += sign * part.distanceUm;
      app.estimatedUm += sign * part.estimatedUm;
      app.scrollMs += sign * part.ms;
    }
  });
  const bursts = followSpans(saved.bursts, BURST_GAP_MS, (burst, sign) => {
    for (const part of burst.parts) ledger.forDay(part.day).typingMs += sign * part.ms;
  });
  const wake = followWake(saved.wake, (day, found) => {
    ledger.forDay(day).wake = found;
  });

  function interrupt() {
    sessions.close();
    bursts.close();
    stretch = null;
  }

  function addScroll({ ts, packageName, deltaPx, distanceMm, estimated }, wall) {
    const distanceUm = Math.round(distanceMm * 1000);
    scrollEvents.push({ ts, packageName, deltaPx, distanceUm });
    wake.markUsed();
    bursts.closeUnlessIn(packageName);

    const session = sessions.add(packageName, ts, wall);
    session.distanceUm += distanceUm;
    if (estimated) session.estimatedUm += distanceUm;

    if (lateNight.contains(wall)) {
      ledger.forApp(lateNight.nightAt(wall), packageName).lateNightUm += distanceUm;
    }
    const wakeDay = wake.firstHourDay(ts);
    if (wakeDay !== null) ledger.forApp(wakeDay, packageName).firstHourUm += distanceUm;

    if (stretch === null || ts - stretch.end > STRETCH_GAP_MS) {
      stretch = { start: ts, end: ts, distanceUm: 0 };
    }
    stretch.end = ts;
    stretch.distanceUm += distanceUm;
  }

  function add(event) {
    const { ts } = event;
    if (ts < lastTs) interrupt();
    lastTs = ts;
    const wall = wallTime(ts, utcOffsetMinutes);

    switch (event.type) {
      case 'scroll':
        addScroll(event, wall);
        break;
      case 'text':
        wake.markUsed();
        sessions.closeUnlessIn(event.packageName);
        bursts.add(event.packageName, ts, wall);
        break;
      case 'screen':
        screenEvents.push(event);
        if (event.on) wake.lightUp(ts, wall);
        else wake.goDark(ts);
        break;
      case 'unlock':
        // A fingerprint unlock can be announced before the screen is.
        wake.lightUp(ts, wall);
        wake.markUsed();
        break;
      case 'start':
        interrupt();
        wake.restart(ts, event.screenOn);
        break;
      case 'context':
        utcOffsetMinutes = event.utcOffsetMinutes;
        break;
    }
  }

  function finish() {
    const scrolled = sessions.finish();
    const typed = bursts.finish();
    return {
      changes: {
        scrollEvents,
        screenEvents,
        sessions: scrolled.spans,
        bursts: typed.spans,
        ...ledger.rows(),
      },
      state: {
        utcOffsetMinutes,
        lastTs,
        stretch,
        sessions: scrolled.state,
        bursts: typed.state,
        wake: wake.state,
      },
    };
  }

  return { add, finish };
}
