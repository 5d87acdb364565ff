// What a device does with a record from the server. The server settles conflicts, so a change that is still waiting
// is kept until it has been pushed. The exception is a purge, which must not take a product that another device has
// restored or edited since its deletion: that product is "spared", and its uses and photos with it.
import { isTombstone } from "./recordTypes.js";
import { contentOf } from "./sync.js";

const isWaiting = (record) => record.syncedAt !== record.updatedAt;

const isSame = (type, one, other) =>
  one.deletedAt === other.deletedAt && JSON.stringify(contentOf(type, one)) === JSON.stringify(contentOf(type, other));

const outlives = (type, record, tombstone, spared) => {
  if (record.deletedAt != null || !isTombstone(type, tombstone)) return false;
  return type === "product" ? record.updatedAt > tombstone.deletedAt : spared.has(record.productId ?? record.ownerId);
};

/**
 * One of "take", "keep", "revive" (keep the local record and stamp it past the server's tombstone) and "withdraw"
 * (take the server's record in place of a local tombstone). `lost` says that the local record was pushed and lost.
 */
export const reconcile = (type, local, remote, { spared, lost = false }) => {
  if (!local) return "take";
  if (outlives(type, local, remote, spared)) return "revive";
  if (!isWaiting(local)) return "take";
  if (outlives(type, remote, local, spared)) return "withdraw";
  return lost || (remote.updatedAt >= local.updatedAt && isSame(type, local, remote)) ? "take" : "keep";
};
