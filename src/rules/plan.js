export const FREE_PRODUCT_LIMIT = 20;

export const PLAN_LIMIT = "plan.limitReached";
export const PLAN_NEEDED = "plan.paidOnly";

const PAID_FEATURES = new Set([
  "unlimitedProducts",
  "flexibleReminders",
  "routines",
  "rotation",
  "kits",
  "beforeYouBuy",
  "wishlist",
  "ratings",
  "insights",
  "export",
  "backups",
  "sync",
]);

export const FREE_ENTITLEMENT = { tier: "free", kind: null, expiresAt: null, lastVerifiedAt: null };

/** The clock plays no part: only a definite answer from Billing lowers the plan. */
export const allows = (entitlement, feature) => entitlement.tier === "paid" || !PAID_FEATURES.has(feature);

/** How many more products may become active. */
export const roomLeft = (entitlement, activeCount) =>
  allows(entitlement, "unlimitedProducts") ? Infinity : Math.max(0, FREE_PRODUCT_LIMIT - activeCount);
