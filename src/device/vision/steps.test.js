import fc from "fast-check";
import { findSubject, liftSubject } from "./cutOut";
import { decodeText, latinClasses } from "./decodeText";
import { mendText } from "./mendText";
import { turn } from "./raster";
import { readLines, withoutNoise } from "./readLines";
import { arrangeRows, findInk, heightAt, isSideways, traceLines } from "./textLines";

const mapOf = (width, height, isSet) => ({
  width,
  height,
  data: Float32Array.from({ length: width * height }, (_, index) => +isSet(index % width, Math.floor(index / width))),
});

const within = (value, from, to) => value >= from && value < to;

describe("cutting out", () => {
  const ring = (x, y) => within(x, 20, 60) && within(y, 10, 90) && !(within(x, 30, 50) && within(y, 40, 60));
  const speck = (x, y) => within(x, 90, 93) && within(y, 2, 5);

  test("specks go, holes are filled, and the picture is cropped to the product", () => {
    const subject = findSubject(mapOf(100, 100, (x, y) => ring(x, y) || speck(x, y)));
    expect(subject).toMatchObject({ left: 0.2, top: 0.1, right: 0.6, bottom: 0.9 });

    const { data, width, height } = liftSubject(
      { width: 250, height: 250, data: new Uint8Array(250_000).fill(200) },
      subject
    );
    const pixelAt = (x, y) => [...data.slice((y * width + x) * 4, (y * width + x + 1) * 4)];
    expect([width, height]).toEqual([116, 216]);
    expect(pixelAt(58, 108)).toEqual([200, 200, 200, 255]);
    expect(pixelAt(2, 2)).toEqual([0, 0, 0, 0]);
  });

  test("a picture with only a speck has no product", () => expect(findSubject(mapOf(100, 100, speck))).toBeNull());
});

describe("finding lines", () => {
  const sag = (x) => 30 - (x - 150) ** 2 / 900;
  const onRow = (x, y, drop) => Math.abs(y - sag(x) - drop) < 3;
  // Two rows that curve by more than the space between them; the upper one has a wide gap.
  const label = mapOf(300, 70, (x, y) => (onRow(x, y, 0) && !within(x, 60, 80)) || onRow(x, y, 14));

  test("curved rows are followed and put in reading order", () => {
    const rows = arrangeRows(traceLines(findInk(label), label.width));
    expect(rows.map((row) => row.map(({ left }) => left))).toEqual([[0, 80], [0]]);
    for (const x of [0, 150, 299]) expect(Math.abs(heightAt(rows[1][0], x) - sag(x) - 14)).toBeLessThan(1);
  });

  test("a turned label is noticed", () => {
    expect([label, turn(label)].map((map) => isSideways(findInk(map)))).toEqual([false, true]);
  });

  test("four turns give the picture back", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 6 }), fc.integer({ min: 1, max: 6 }), (width, height) => {
        const picture = { width, height, data: Uint8Array.from({ length: width * height * 4 }, (_, index) => index) };
        expect(turn(turn(turn(turn(picture))))).toEqual(picture);
      })
    );
  });
});

describe("reading", () => {
  const CLASSES = ["blank", "l", "雪", "o", "space"];
  const decoded = (...steps) => {
    const data = steps.flatMap((step) => CLASSES.map((name) => step[name] ?? 0));
    return decodeText({ data, dims: [1, steps.length, CLASSES.length] }, latinClasses("l\n雪\no")).text;
  };

  test("repeats merge unless a blank parts them", () => {
    expect(decoded({ o: 1 }, { o: 1 }, { l: 1 }, { blank: 1 }, { l: 1 })).toBe("oll");
  });

  test("faint spaces and letters count, and other scripts do not", () => {
    expect(decoded({ o: 1 }, { blank: 0.97, space: 0.03 }, { blank: 0.8, l: 0.2 }, { 雪: 0.7, o: 0.3 })).toBe("o lo");
  });

  test.each([
    ["Castor 0il, Cl 16035", "Castor Oil, CI 16035"],
    ["POLYQUATERNIUM-1O,lsopropyl", "POLYQUATERNIUM-10, Isopropyl"],
    ["Agua, CITRlC ACID", "Aqua, CITRIC ACID"],
    ["NaCl, HCl, 30ml, PEG-40, 1,2-Hexanediol, Agua de rosas, 50 mL, TEA-lauryl", null],
  ])("look-alikes in %j are mended", (text, mended) => expect(mendText(text)).toBe(mended ?? text));

  test("a passage in another script is dropped, but not a list that starts inside its last line", () => {
    const NOISE = "BnaKHbIe BOnOCbI";
    const texts = [NOISE, NOISE, `${NOISE} Aqua`, "Glycerin,", "CyclopentasiloXane"];
    const lines = [...texts.map((text) => ({ text, confidence: 0.9 })), { text: "smudge", confidence: 0.2 }];
    expect(withoutNoise(lines).map(({ text }) => text)).toEqual(texts.slice(2));
  });

  test("lines shared among readers come back in order, with progress to the end", async () => {
    const lines = [30, 90, 10, 60].map((right) => ({ left: 0, right, thickness: 5 }));
    const readers = [0, 1].map(() => jest.fn(async ({ right }) => ({ text: String(right) })));
    const report = jest.fn();
    expect((await readLines(lines, readers, report)).map(({ text }) => text)).toEqual(["30", "90", "10", "60"]);
    expect(readers.map(({ mock }) => mock.calls.length)).toEqual([2, 2]);
    expect(report).toHaveBeenLastCalledWith(1);
  });
});
