/** Counts one scroll record off `budget`, as ScrollBudget.kt does. True once it is spent. */
export function spend(budget, { ts, deltaX = -1, deltaY = -1 }) {
  const gap = ts - budget.lastScrollAt;
  const delta = deltaX === -1 && deltaY === -1 ? 0 : Math.abs(deltaX) + Math.abs(deltaY);
  budget.pixels -= delta || budget.pixelsPerMs * Math.min(Math.max(gap, 0), budget.longestStepMs);
  budget.lastScrollAt = ts;
  if (gap > budget.pauseMs) budget.sittingDueAt = ts + budget.sittingMs;
  return budget.pixels <= 0 || ts >= Math.min(budget.expiresAt, budget.sittingDueAt);
}
