export const DAILY_KEPT = 7;
const SAFETY_KEPT = 3;

/**
 * The backups to keep, from a list with the newest first. After the collection has halved, the last backup from
 * before that holds on to the seventh place, so that a week of small backups cannot push it out.
 */
export const backupsToKeep = (backups) => {
  const ofKind = (kind) => backups.filter((backup) => backup.kind === kind);
  const daily = ofKind("daily");
  const fullest = Math.max(...daily.map(({ productCount }) => productCount));
  const lastGood = daily.find(({ productCount }) => productCount * 2 > fullest);
  const kept = daily.slice(0, DAILY_KEPT);
  if (lastGood && !kept.includes(lastGood)) kept[DAILY_KEPT - 1] = lastGood;
  return [...kept, ...ofKind("safety").slice(0, SAFETY_KEPT)];
};
