import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { newSyncKey, readSyncKey, spellSyncKey } from "./syncKey.js";

const keys = fc.infiniteStream(fc.uuid({ version: 4 })).map((ids) => newSyncKey(() => ids.next().value));

test("a key is read back however it is typed", () => {
  fc.assert(
    fc.property(keys, (key) => {
      const typed = ` ${spellSyncKey(key).toLowerCase().replaceAll("0", "o").replaceAll("1", "l")}\n`;
      expect(readSyncKey(typed)).toBe(key);
    })
  );
});

test("one wrong character never gives another key", () => {
  fc.assert(
    fc.property(keys, fc.nat(27), fc.constantFrom(..."0123456789ABCDEFGHJKMNPQRSTVWXYZ"), (key, at, character) => {
      fc.pre(key[at] !== character);
      expect(readSyncKey(key.slice(0, at) + character + key.slice(at + 1))).toBeNull();
    })
  );
});

test("each of a key's 26 random places takes all 32 characters", () => {
  const made = Array.from({ length: 2000 }, () => newSyncKey(randomUUID));
  for (let at = 0; at < 26; at++) expect(new Set(made.map((key) => key[at])).size).toBe(32);
});
