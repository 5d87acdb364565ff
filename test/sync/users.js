// What the users in the simulation do, and the ledger of it that says what must still be there at the end.
import assert from "node:assert/strict";
import { derivedId } from "../../src/rules/recordTypes.js";
import { backUpNow } from "../../src/store/backups/backupActions.js";
import { openListedBackup, restoreBackup } from "../../src/store/backups/restoreActions.js";
import { putOwnerPhotos } from "../../src/store/photoActions.js";
import { moveToPlace } from "../../src/store/placeActions.js";
import * as products from "../../src/store/productActions.js";
import { selectPhotos } from "../../src/store/slices/photos.slice.js";
import { selectAll } from "../../src/store/slices/records.slice.js";
import { write } from "../../src/store/write.js";

export const createLedger = () => ({
  products: new Set(),
  // Each use, photo and typed note, mapped to its product.
  uses: new Map(),
  photos: new Map(),
  notes: new Map(),
  // Ids that a user deleted, and notes that a user saw and replaced.
  dropped: new Set(),
  purged: new Set(),
  backupRestores: 0,
});

/** What a user can do on one device, each with its weight. */
export const userActions = (random, ledger) => {
  const onProduct = (isDeleted, act) => async (device) => {
    const product = random.pick(device.select(selectAll.product).filter(({ deletedAt }) => !!deletedAt === isDeleted));
    if (product) await act(device, product);
  };
  const purgeWith = async (device, thunk) => {
    const before = device.select(selectAll.product);
    await device.dispatch(thunk);
    before.filter(({ id }) => !device.product(id)).forEach(({ id }) => ledger.purged.add(id));
  };

  const addProduct = async (device) => ledger.products.add((await device.addProducts([{}]))[0].id);
  const typeNote = onProduct(false, async (device, { id, notes }) => {
    const note = `note ${random.newId()}`;
    await device.dispatch(products.updateProduct(id, { notes: note }));
    ledger.dropped.add(notes);
    ledger.notes.set(note, id);
  });
  const move = onProduct(false, (device, { id }) => device.dispatch(moveToPlace([id], `Box ${random.below(9)}`)));
  const logUse = onProduct(false, async (device, { id }) => ledger.uses.set((await device.addUse(id)).id, id));
  const undoUse = async (device) => {
    const use = random.pick(await device.live("useLog"));
    if (!use) return;
    await device.dispatch(write((tx) => tx.remove("useLog", [use.id])));
    ledger.dropped.add(use.id);
  };
  const addPhoto = onProduct(false, async (device, { id }) => {
    if (device.select(selectPhotos, id).length < 5) ledger.photos.set((await device.addPhoto(id)).id, id);
  });
  const removePhoto = onProduct(false, async (device, { id }) => {
    const [first, ...rest] = device.select(selectPhotos, id);
    if (!first) return;
    await device.dispatch(write((tx) => putOwnerPhotos(tx, "product", id, rest)));
    ledger.dropped.add(first.id);
  });
  const toggleTerm = (device) => {
    const term = random.pick(["parfum", "paraben"]);
    const deletedAt = random.chance(0.4) ? device.clock.now() : null;
    return device.put("watchTerm", [{ id: derivedId("watchTerm", term), term, deletedAt }]);
  };
  const remove = onProduct(false, async (device, { id }) => {
    await device.dispatch(products.deleteProducts([id]));
    ledger.dropped.add(id);
  });
  const undelete = onProduct(true, (device, { id }) => device.dispatch(products.undeleteProducts([id])));
  const purge = onProduct(true, (device, { id }) => purgeWith(device, products.purgeProducts([id])));
  const purgeExpired = (device) => purgeWith(device, products.purgeExpired());

  const backUp = (device) => device.dispatch(backUpNow());
  const restore = async (device) => {
    const listed = random.pick(await device.db.read(device.db.backups.list));
    if (!listed) return;
    const before = await device.db.read(device.db.backups.allKeptRecords);
    const backup = await device.dispatch(openListedBackup(listed));
    await device.dispatch(restoreBackup(backup)).finally(backup.close);
    // Whatever was on the device and is not in the backup was deleted on purpose.
    const restored = JSON.stringify(backup.records);
    const names = JSON.stringify(before).match(/(note )?[0-9a-f-]{36}/g) ?? [];
    names.filter((name) => !restored.includes(name)).forEach((name) => ledger.dropped.add(name));
    before.product.filter(({ id }) => !device.product(id)).forEach(({ id }) => ledger.purged.add(id));
    ledger.backupRestores++;
  };

  return [
    [4, addProduct],
    [8, typeNote],
    [3, move],
    [8, logUse],
    [1, undoUse],
    [4, addPhoto],
    [1, removePhoto],
    [2, toggleTerm],
    [3, remove],
    [2, undelete],
    [2, purge],
    [1, purgeExpired],
    [2, backUp],
    [1, restore],
  ];
};

export const checkNothingIsMissing = (contents, ledger) => {
  const liveIds = (type) => new Set(contents[type].filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id));
  const [products, uses, photos] = ["product", "useLog", "photo"].map(liveIds);
  const mustStay = (entries) =>
    [...entries].filter(([id, owner]) => !ledger.dropped.has(id) && !ledger.purged.has(owner));

  for (const id of ledger.products) assert.ok(products.has(id) || ledger.dropped.has(id), `product ${id} is missing`);
  for (const [id] of mustStay(ledger.uses)) assert.ok(uses.has(id), `use ${id} is missing`);
  for (const [id] of mustStay(ledger.photos)) assert.ok(photos.has(id) && contents.files[id], `photo ${id} is missing`);

  const text = JSON.stringify([contents.product, contents.productVersion]);
  for (const [note, id] of mustStay(ledger.notes)) {
    assert.ok(text.includes(note) || ledger.dropped.has(id), `${note} of product ${id} has vanished`);
  }
  const purged = new Set(contents.product.filter(({ name }) => name === null).map(({ id }) => id));
  for (const record of [...contents.useLog, ...contents.photo, ...contents.productVersion]) {
    const isLeftOver = record.deletedAt === null && purged.has(record.productId ?? record.ownerId);
    assert.ok(!isLeftOver, `${record.id} outlived its purged product`);
  }
};
