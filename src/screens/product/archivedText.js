import { dayOf } from "../../utils/days";

/** "Finished · Mar 3, 2026". An imported product may lack either part. */
export const archivedText = (t, format, { archiveReason, archivedAt }) => {
  const reason = t(archiveReason ? `catalogue.reasons.${archiveReason}` : "common.statuses.archived");
  return archivedAt ? `${reason} · ${format.day(dayOf(archivedAt))}` : reason;
};
