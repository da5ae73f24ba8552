/** The same on every load of the page, so that a reload is not a restart of the phone. */
const BOOT_TS = 0;

/**
 * A clock that can be moved, for the browser and for tests. `realNow` is the time that passes by
 * itself: give a constant to have it stand still.
 */
export function createLocalClock({
  realNow = Date.now,
  utcOffsetMinutes = (ts) => 0 - new Date(ts).getTimezoneOffset(),
  uses24Hours = () => true,
} = {}) {
  const timers = new Set();
  let skew = 0;
  const now = () => realNow() + skew;
  let bootTs = BOOT_TS;

  return {
    now,
    uptime: () => now() - bootTs,
    utcOffsetMinutes,
    uses24Hours,
    /** Runs `work` when `advance` reaches `time`. Returns a function that cancels it. */
    at(time, work) {
      const timer = { time, work };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    /** Lets `ms` pass, stopping at each timer on the way until its work is done. */
    async advance(ms) {
      const end = now() + ms;
      for (;;) {
        const [timer] = [...timers].sort((a, b) => a.time - b.time);
        if (!timer || timer.time > end) break;
        timers.delete(timer);
        skew += Math.max(0, timer.time - now());
        await timer.work();
      }
      skew += Math.max(0, end - now());
    },
    /** Changes the time, as the user or the network might. No timer runs. */
    set(ts) {
      bootTs += ts - now();
      skew = ts - realNow();
    },
    /** Has the phone start again at `ts`. No timer runs. */
    boot(ts) {
      skew = ts - realNow();
      bootTs = ts;
    },
  };
}
