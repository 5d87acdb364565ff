import { createWorld } from "../../test/world.js";
import { localPicture } from "../device/images.local.js";
import { MAX_STORED_BYTES, MEGABYTE, photoPath, thumbnailPath, withOriginals } from "../rules/photos.js";
import { breathe } from "../utils/tasks.js";
import {
  copyPhotos,
  discardUnsavedPhotos,
  holdPhotos,
  pickPhotos,
  putOwnerPhotos,
  readPhotoColor,
  rotatePhoto,
  storeCutOut,
} from "./photoActions.js";
import { deleteProducts, purgeProducts } from "./productActions.js";
import { appResumed } from "./slices/app.slice.js";
import { selectCover, selectPhotos } from "./slices/photos.slice.js";
import { watchPhotos } from "./watchers/photos.js";
import { write } from "./write.js";

let world;
let files;

beforeEach(async () => {
  world = await createWorld();
  files = world.device.files;
  await world.addProducts([{ id: "lip" }, { id: "balm" }]);
  watchPhotos(world.store.listen);
});

const pick = (pictures, options) => {
  world.device.picker.willPick(pictures.map(localPicture));
  return world.dispatch(pickPhotos("library", options));
};
const pickSome = async (count) => (await pick(Array(count).fill({}))).photos;
const cutOut = (photo) => world.dispatch(storeCutOut(photo, localPicture({ width: 600, height: 900 }).uri));
const save = async (photos, id = "lip") => {
  await world.dispatch(write((tx) => putOwnerPhotos(tx, "product", id, photos)));
  await breathe();
};
const ids = (photos) => photos.map(({ id }) => id);
const saved = (id = "lip") => world.select(selectPhotos, id);
const filesOf = (photos) =>
  withOriginals(photos)
    .flatMap((photo) => [photoPath(photo), thumbnailPath(photo)])
    .sort();
const stored = () => [...files.contents.keys()].sort();

describe("picking", () => {
  test("scales to 1,600 px, enlarges nothing, and writes a thumbnail before any row", async () => {
    const { photos, problem } = await pick([{}, { width: 300, height: 200, mediaType: "image/png" }]);
    expect(problem).toBeNull();
    expect(photos).toMatchObject([
      { format: "jpg", width: 1200, height: 1600 },
      { format: "png", width: 300, height: 200 },
    ]);
    expect(stored()).toEqual(filesOf(photos));
    expect(saved()).toEqual([]);
  });

  test.each([
    [{ size: 50 * MEGABYTE + 1 }, { key: "photos.tooLarge", values: { max: 50 } }],
    [{ broken: true }, { key: "photos.unreadable" }],
  ])("refuses %j and keeps the others", async (picture, refusal) => {
    const { photos, problem } = await pick([{ size: 50 * MEGABYTE }, picture, {}]);
    expect(problem).toMatchObject(refusal);
    expect(photos).toHaveLength(2);
    expect(stored()).toEqual(filesOf(photos));
  });

  test("takes what there is room for, and deletes all the picker's copies", async () => {
    const { photos, problem } = await pick([{}, {}, {}], { room: 2 });
    expect(photos).toHaveLength(2);
    expect(problem).toMatchObject({ key: "photos.tooMany", values: { max: 5 } });
    expect(world.device.picker.released).toHaveLength(3);
  });

  test("shrinks a picture until it fits in 5 MB", async () => {
    const [photo] = (await pick([{ bytesPerPixel: 3, mediaType: "image/png" }])).photos;
    expect(photo.height).toBe(1280);
    expect(await files.size(photoPath(photo))).toBeLessThanOrEqual(MAX_STORED_BYTES);
  });

  test("says so when storage is full, and leaves nothing behind", async () => {
    files.setFull(true);
    expect(await pick([{}])).toMatchObject({ photos: [], problem: { key: "photos.notStored" } });
    expect(stored()).toEqual([]);
  });

  test("backing out is no problem, and a denied camera is", async () => {
    expect(await world.dispatch(pickPhotos("camera"))).toEqual({ photos: [], problem: null });
    world.device.picker.denyCamera();
    await expect(world.dispatch(pickPhotos("camera"))).rejects.toMatchObject({ key: "photos.cameraDenied" });
  });

  test("reads a colour, but not from the empty part of a cut-out", async () => {
    const { photos } = await pick([{ rgba: [168, 6, 76, 255] }, { rgba: [0, 0, 0, 0] }]);
    const read = (photo) => world.dispatch(readPhotoColor(photo, { x: 0.5, y: 0.5 }));
    expect(await Promise.all(photos.map(read))).toEqual(["#a8064c", null]);
  });
});

describe("saving", () => {
  test("keeps the order across a relaunch, and stamps only what changed", async () => {
    const [a, b, c] = await pickSome(3);
    await save([a, b, c]);
    const untouched = saved()[2];
    world.clock.advance(1000);
    await save([b, a, c]);
    await world.relaunch();
    expect(ids(saved())).toEqual(ids([b, a, c]));
    expect(world.select(selectCover, "lip").id).toBe(b.id);
    expect(saved()[2]).toEqual(untouched);
  });

  test("refuses a sixth photo", async () => {
    const five = await pickSome(5);
    await save(five);
    await expect(save([...five, ...(await pickSome(1))])).rejects.toMatchObject({ key: "photos.tooMany" });
    expect(ids(saved())).toEqual(ids(five));
  });

  test("lets a list that two devices made too long be saved again", async () => {
    const six = [...(await pickSome(5)), ...(await pickSome(1))];
    await world.put(
      "photo",
      six.map((photo, order) => ({ ...photo, ownerType: "product", ownerId: "lip", order }))
    );
    await save([...six].reverse());
    expect(ids(saved())).toEqual(ids(six).reverse());
  });

  test("refuses to take another product's photo from it", async () => {
    const photos = await pickSome(1);
    await save(photos);
    await expect(save(photos, "balm")).rejects.toThrow("another owner");
    expect(ids(saved())).toEqual(ids(photos));
  });

  test("a change to one product leaves another's list the same object", async () => {
    await save([await cutOut((await pickSome(1))[0])]);
    const before = saved();
    await save(await pickSome(1), "balm");
    expect(saved()).toBe(before);
  });

  test("a cut-out hides its original until it is restored", async () => {
    const [photo] = await pickSome(1);
    await save([photo]);
    await save([await cutOut(saved()[0])]);
    expect(saved()).toMatchObject([{ format: "png", isolated: true, original: { id: photo.id } }]);
    expect(stored()).toEqual(filesOf(saved()));

    await save([saved()[0].original]);
    expect(saved()).toMatchObject([{ id: photo.id, isolated: false }]);
    expect(stored()).toEqual(filesOf([photo]));
  });

  test("rotating makes new photos and leaves the old bytes alone", async () => {
    const photo = await cutOut((await pickSome(1))[0]);
    const bytes = await files.read(photoPath(photo));
    const turned = await world.dispatch(rotatePhoto(photo));
    expect(turned).toMatchObject({ width: 900, height: 600, format: "png", original: { width: 1600, height: 1200 } });
    expect(turned.originalId).toBe(turned.original.id);
    expect(stored()).toEqual(filesOf([photo, turned]));
    expect(await files.read(photoPath(photo))).toEqual(bytes);
  });

  test("copies outlive the product they came from, and skip a file that is not here", async () => {
    const [a, b] = await pickSome(2);
    await save([await cutOut(a), b]);
    await files.remove(photoPath(b));
    await save(await world.dispatch(copyPhotos(saved())), "balm");
    await world.dispatch(deleteProducts(["lip"]));
    await world.dispatch(purgeProducts(["lip"]));
    await breathe();
    expect(saved("balm")).toMatchObject([{ isolated: true, original: { format: "jpg" } }]);
    expect(stored()).toEqual(filesOf(saved("balm")));
  });
});

describe("clearing up", () => {
  const launch = async () => {
    world.dispatch(appResumed({ launch: true }));
    await breathe();
  };
  const leftByLastRun = (id) => {
    const photo = { id, format: "jpg" };
    for (const path of filesOf([photo])) files.contents.set(path, Uint8Array.of(1));
    return photo;
  };

  test("a cancelled form loses its new files and keeps the saved ones", async () => {
    const [kept, added] = await pickSome(2);
    await save([kept]);
    await world.dispatch(discardUnsavedPhotos([await cutOut(kept), added]));
    expect(stored()).toEqual(filesOf([kept]));
  });

  test("files stay through Recently deleted and go with the purge", async () => {
    const photos = await pickSome(2);
    await save(photos);
    await world.dispatch(deleteProducts(["lip"]));
    await launch();
    expect(stored()).toEqual(filesOf(photos));
    await world.dispatch(purgeProducts(["lip"]));
    await breathe();
    expect(stored()).toEqual([]);
  });

  test("launch removes orphans and spares records, drafts, open forms and new files", async () => {
    const [recorded, drafted, hidden, held] = ["recorded", "drafted", "hidden", "held", "orphan"].map(leftByLastRun);
    const draftPhotos = [{ ...drafted, original: hidden }];
    await save([recorded]);
    await world.device.preferences.set("productDraft", {
      new: { values: { photos: draftPhotos } },
      lip: { values: {} },
    });
    world.dispatch(holdPhotos([held]));
    const fresh = await pickSome(1);
    await launch();
    expect(stored()).toEqual(filesOf([recorded, ...draftPhotos, held, ...fresh]));
  });

  test("a photo that is removed elsewhere while a form shows it comes back on save", async () => {
    await save(await pickSome(1));
    const inForm = saved();
    world.dispatch(holdPhotos(inForm));
    await save([]);
    await save(inForm);
    expect(ids(saved())).toEqual(ids(inForm));
    expect(stored()).toEqual(filesOf(inForm));
  });
});
