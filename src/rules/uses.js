import { addDays, daysBetween } from "../utils/days.js";
import { parsePrice } from "./money.js";
import { RECORD_TYPES } from "./recordTypes.js";

const SMALL_HOURS_END = 4;
const PACE_DAYS = 28;
const CURVE_POINTS = 48;

/** Someone still up at this hour usually thinks of it as the evening before. */
export const isSmallHours = (instant) => new Date(instant).getHours() < SMALL_HOURS_END;

/** The product ids, repeated as needed, that bring each count in `current` up to the one in `wanted`. */
export const topUp = (wanted, current) =>
  Object.entries(wanted).flatMap(([id, count]) => Array(Math.max(0, count - (current[id] ?? 0))).fill(id));

/** How many uses reach the product's goal. Null with no goal, or with a target cost and no price. */
export const goalTarget = ({ goalUses, goalCostMinor, priceMinor }) => {
  if (goalUses) return goalUses;
  return goalCostMinor && priceMinor != null ? Math.max(1, Math.ceil(priceMinor / goalCostMinor)) : null;
};

export const NO_GOAL = { goalUses: null, goalCostMinor: null };

/** Reads a goal of kind "uses" or "cost" as typed. Gives the product's `{ fields }`, or `{ problem }`. */
export const parseGoal = (kind, text, { priceMinor, currency }) => {
  const typed = text.normalize("NFKC").trim();
  if (!typed) return { problem: { key: "problems.required" } };
  if (kind === "uses") {
    const goalUses = /^\d+$/.test(typed) ? Number(typed) : NaN;
    const problem = RECORD_TYPES.product.goalUses.problem(goalUses);
    return problem ? { problem } : { fields: { ...NO_GOAL, goalUses } };
  }
  const { minor, problem } = parsePrice(typed, currency);
  if (problem) return { problem };
  if (minor === 0 || minor >= priceMinor) return { problem: { key: "uses.goal.costOutOfRange" } };
  return { fields: { ...NO_GOAL, goalCostMinor: minor } };
};

export const goalProgress = (product, count) => {
  const target = goalTarget(product);
  return target && { target, left: Math.max(0, target - count), share: Math.min(1, count / target) };
};

export const reachesGoal = (product, before, after) => {
  const target = goalTarget(product);
  return target != null && before < target && after >= target;
};

/** Over the four weeks up to `end`, or since the first use when that is later. `days` is `[day, count]` in order. */
export const usesPerWeek = (days, end) => {
  if (days.length === 0) return 0;
  const start = addDays(end, 1 - PACE_DAYS);
  const recent = days.reduce((sum, [day, count]) => (day >= start && day <= end ? sum + count : sum), 0);
  // A first week counts as a whole one, so that two uses today do not read as fourteen a week.
  const span = Math.max(7, Math.min(PACE_DAYS, daysBetween(days[0][0], end) + 1));
  return (recent * 7) / span;
};

/**
 * Points from the first use to the last, each `{ x, y }` from 0 to 1: x is time, y is cost per use. The scale of y is
 * logarithmic, or the first few uses would flatten all the rest.
 */
export const costCurve = (days) => {
  const times = days.flatMap(([day, count]) => {
    const offset = daysBetween(days[0][0], day);
    return Array.from({ length: count }, (_, index) => offset + index / count);
  });
  const total = times.length;
  if (total < 2) return [];
  const ordinals = Array.from({ length: CURVE_POINTS + 1 }, (_, step) =>
    Math.round(1 + (total - 1) * (step / CURVE_POINTS) ** 2)
  );
  return [...new Set(ordinals)].map((ordinal) => ({
    x: times[ordinal - 1] / times[total - 1],
    y: 1 - Math.log(ordinal) / Math.log(total),
  }));
};
