import { addDays, set } from 'date-fns';
import { clock } from '../services/platform/current';
import { systemState } from './systemState.js';

const SKIP_MINUTES = 20;
const WAKING_HOUR = 7;

function untilHour(hours) {
  const now = clock.now();
  const today = set(now, { hours, minutes: 0, seconds: 0, milliseconds: 0 });
  return (today > now ? today : addDays(today, 1)) - now;
}

async function skip(ms) {
  await clock.advance(ms);
  systemState.returnToApp();
}

async function sleepUntilMorning() {
  systemState.set({ isScreenOn: false });
  await clock.advance(untilHour(WAKING_HOUR));
  systemState.set({ isScreenOn: true });
  systemState.returnToApp();
}

export function TimeControls() {
  return (
    <section>
      <h3>Time</h3>
      <button onClick={() => skip(SKIP_MINUTES * 60_000)}>Skip {SKIP_MINUTES} minutes</button>
      <button onClick={() => skip(untilHour(0))}>Skip to midnight</button>
      <button onClick={sleepUntilMorning}>Sleep until morning</button>
      <p>These move the app’s clock until you reload. Morning is at {WAKING_HOUR}:00.</p>
    </section>
  );
}
