import { Directory, File, Paths } from "expo-file-system";
import { createFiles } from "./files";
import { createLocalFiles } from "./files.local";

let count = 0;
const newId = () => `id${++count}`;
const listed = (bytes) => [...bytes];

describe.each([
  ["on the phone", () => createFiles({ space: newId(), newId })],
  ["in memory", createLocalFiles],
])("%s", (_, create) => {
  let files;
  beforeEach(() => void (files = create()));

  test("writes, replaces, copies, moves and removes", async () => {
    await files.write("a/b/one.txt", "a longer first text");
    await files.write("a/b/one.txt", "Crème");
    await files.copy("a/b/one.txt", "a/two.txt");
    await files.write("c/three.txt", Uint8Array.of(1));
    await files.move("a/b/one.txt", "c/three.txt");

    expect(await files.readText("c/three.txt")).toBe("Crème");
    expect(await files.size("a/two.txt")).toBe(6);
    expect(await files.list("a")).toEqual(["two.txt"]);
    expect(await files.exists("a/b/one.txt")).toBe(false);

    await files.remove("c/three.txt");
    await files.removeFolder("a");
    expect([await files.list("a"), await files.list("c")]).toEqual([[], []]);
  });

  test("a missing file has no size or address, cannot be read, and can be removed", async () => {
    expect([await files.size("no/file"), await files.address("no/file")]).toEqual([null, null]);
    await expect(files.read("no/file")).rejects.toThrow();
    await expect(files.remove("no/file")).resolves.toBeUndefined();
  });

  test("a file written in chunks appears at close and reads in chunks", async () => {
    const writer = await files.openWriter("big.bin");
    await writer.write(Uint8Array.of(1, 2, 3));
    await writer.write(Uint8Array.of(4, 5));
    expect(await files.exists("big.bin")).toBe(false);
    await writer.close();

    const reader = await files.openReader("big.bin");
    expect(reader.size).toBe(5);
    expect(listed(await reader.read(3, 10))).toEqual([4, 5]);
    expect(listed(await reader.read(0, 2))).toEqual([1, 2]);
    expect(listed(await reader.read(5, 2))).toEqual([]);
    await reader.close();
  });

  test("an aborted write leaves the old file", async () => {
    await files.write("kept.txt", "old");
    const writer = await files.openWriter("kept.txt");
    await writer.write(Uint8Array.of(1));
    await writer.abort();
    expect(await files.readText("kept.txt")).toBe("old");
  });

  test("tells a follower when the file arrives and when it goes", async () => {
    const seen = [files.addressNow("photos/a.jpg")];
    const stop = files.follow("photos/a.jpg", () => seen.push(files.addressNow("photos/a.jpg")));
    await files.write("photos/a.jpg", "x");
    await files.removeFolder("photos");
    stop();
    await files.write("photos/a.jpg", "x");
    expect(seen).toEqual([null, expect.stringMatching(/\/photos\/a\.jpg$/), null]);
  });

  test.each(["", "/top", "../up", "a/../b", "a//b", "a/", "a\\b", undefined])("refuses the path %j", async (path) => {
    await expect(files.write(path, "x")).rejects.toThrow("Not a relative path");
    await expect(files.removeFolder(path)).rejects.toThrow("Not a relative path");
  });
});

test("keeps each space apart under the documents folder", async () => {
  await createFiles({ space: "demo", newId }).write("photos/a.jpg", "x");
  expect(new File(Paths.document, "demo", "photos", "a.jpg").exists).toBe(true);
  expect(await createFiles({ space: "collection", newId }).exists("photos/a.jpg")).toBe(false);
});

test("clears a write that a kill cut short", async () => {
  await createFiles({ space: "killed", newId }).openWriter("backup.zip");
  await createFiles({ space: "killed", newId }).write("next.txt", "x");
  expect(new Directory(Paths.document, "killed", "unfinished").list()).toEqual([]);
});
