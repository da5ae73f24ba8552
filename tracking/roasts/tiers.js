import { roundedMm } from '../../utils/distance.js';

/** Where tiers 1 to 5 begin. */
export const TIER_STARTS_MM = [10_000, 50_000, 150_000, 400_000, 1_000_000];
export const TOP_TIER = TIER_STARTS_MM.length;

export const roastTier = (mm) => TIER_STARTS_MM.filter((start) => Math.round(mm) >= start).length;

/** The tier of a distance as the odometer shows it, and one higher late at night. */
export const shownTier = (mm, isLate = false) =>
  Math.min(roastTier(roundedMm(mm)) + (isLate ? 1 : 0), TOP_TIER);
