import { createWorld } from "../../test/world.js";
import { addWatchTerms, removeWatchTerm, selectWatchedTerms, selectWatchlist } from "./ingredientActions.js";

let world;
beforeEach(async () => (world = await createWorld()));

test("terms are stored in lower case and listed in order", async () => {
  await world.dispatch(addWatchTerms("  Talc; Benzyl   Alcohol, 1,2-Hexanediol,\nÉthanol, talc"));
  await world.relaunch();
  expect(world.select(selectWatchedTerms)).toEqual(["1,2-hexanediol", "benzyl alcohol", "éthanol", "talc"]);
});

test.each([
  ["PEG 4", "ingredients.watchlist.already"],
  [" , ( ", "ingredients.watchlist.blank"],
  [`mica, ${"a".repeat(81)}`, "problems.tooLong"],
])("%j is refused and changes nothing", async (typed, key) => {
  await world.dispatch(addWatchTerms("peg-4"));
  await expect(world.dispatch(addWatchTerms(typed))).rejects.toMatchObject({ key });
  expect(world.select(selectWatchedTerms)).toEqual(["peg-4"]);
});

test("a removed term comes back by undo or by typing it again, as the same record", async () => {
  await world.dispatch(addWatchTerms("talc"));
  const [record] = world.select(selectWatchlist);
  const { undo } = await world.dispatch(removeWatchTerm(record));
  expect(world.select(selectWatchedTerms)).toEqual([]);
  await world.dispatch(undo);
  expect(world.select(selectWatchedTerms)).toEqual(["talc"]);
  await world.dispatch(removeWatchTerm(record));
  await world.dispatch(addWatchTerms("TALC"));
  expect(world.select(selectWatchlist)).toMatchObject([{ id: record.id, term: "talc" }]);
});
