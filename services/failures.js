import { DatabaseUnusable, problemOf } from '../storage/errors.js';

/** A failure is shown once it has outlasted this many tries. */
const QUIET_FAILURES = 2;

/** What a lasting failure of each job is shown as, if its cause is not known. The first comes first. */
const PROBLEMS = { 'catch-up': 'saving', background: 'background' };

/** Package names, and anything in quotes, which may be a label. */
const NAMES = /\b\w+(?:\.\w+)+|(["'“]).*?["'”]/g;

export function logFailure(log, job, error) {
  const { name, message } = error.cause ?? error;
  log(`${job} failed: ${name}: ${String(message).replace(NAMES, '…')}`);
}

/** Keeps count for work that is tried again by itself, and whose failure is therefore not thrown. */
export function createFailures(log) {
  const runs = new Map();

  function problemWith(job) {
    if (!runs.has(job)) return null;
    const { count, error } = runs.get(job);
    const isShown = count > QUIET_FAILURES || error instanceof DatabaseUnusable;
    return isShown ? (problemOf(error) ?? PROBLEMS[job]) : null;
  }

  return {
    /** Resolves to whether `work` succeeded. */
    async attempt(job, work) {
      try {
        await work();
        runs.delete(job);
        return true;
      } catch (error) {
        logFailure(log, job, error);
        runs.set(job, { count: (runs.get(job)?.count ?? 0) + 1, error });
        return false;
      }
    },
    isFailing: (job) => runs.has(job),
    problem: () => Object.keys(PROBLEMS).map(problemWith).find(Boolean) ?? null,
  };
}
