/** Where tiers 1 to 5 begin. */
const TIER_STARTS_MM = [10_000, 50_000, 150_000, 400_000, 1_000_000];

export const roastTier = (mm) => TIER_STARTS_MM.filter((start) => Math.round(mm) >= start).length;

/** The tier whose lines are shown: one higher late at night. */
export const shownTier = (mm, isLate) =>
  Math.min(roastTier(mm) + (isLate ? 1 : 0), TIER_STARTS_MM.length);

export const mmToNextTier = (mm) => (TIER_STARTS_MM[roastTier(mm)] ?? Infinity) - mm;
