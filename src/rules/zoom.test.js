import fc from "fast-check";
import { keepInFrame, MAX_ZOOM, readSwipe, UNZOOMED, zoomAt } from "./zoom.js";

const FRAME = { width: 400, height: 800 };
const PICTURE = { width: 400, height: 600 };

test("what is under the fingers stays there", () => {
  expect(zoomAt(UNZOOMED, 2, { x: 300, y: 450 }, PICTURE, FRAME)).toEqual({ scale: 2, x: -100, y: -50 });
});

test("a picture cannot be dragged away from an edge, or along a side that it does not fill", () => {
  expect(keepInFrame({ scale: 1.25, x: 900, y: 900 }, PICTURE, FRAME)).toEqual({ scale: 1.25, x: 50, y: 0 });
});

test("any pinches stay within the limits, and pinching right in centres the picture", () => {
  const pinch = fc.record({ scale: fc.double({ min: 0.1, max: 20, noNaN: true }), x: fc.nat(400), y: fc.nat(800) });
  fc.assert(
    fc.property(fc.array(pinch), (pinches) => {
      const view = pinches.reduce((before, { scale, ...at }) => zoomAt(before, scale, at, PICTURE, FRAME), UNZOOMED);
      expect(view.scale >= 1 && view.scale <= MAX_ZOOM).toBe(true);
      const { scale, x, y } = zoomAt(view, 0.5, { x: 0, y: 0 }, PICTURE, FRAME);
      expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
    })
  );
});

test.each([
  [{ translationX: -150 }, "next"],
  [{ translationX: 30, velocityX: 900 }, "previous"],
  [{ translationX: -40 }, null],
  [{ translationX: 120, translationY: 300 }, "close"],
  [{ translationY: -300 }, null],
])("a drag of %j means %j", (drag, meaning) => {
  expect(readSwipe({ translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...drag }, FRAME)).toBe(meaning);
});
