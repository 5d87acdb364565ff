import fc from "fast-check";
import { gtinsIn, toGtin } from "./barcode.js";

describe("toGtin", () => {
  test.each([
    ["012345678905", "00012345678905"],
    ["0012345678905", "00012345678905"],
    ["12345678905", "00012345678905"],
    [" 0 12345-67890 5 ", "00012345678905"],
    ["０１２３４５６７８９０５", "00012345678905"],
    ["3600523000000", "03600523000000"],
    ["96385074", "00000096385074"],
    ["12345670", "00000012345670"],
  ])("reads %s as %s", (text, gtin) => expect(toGtin(text)).toBe(gtin));

  test.each([
    ["04252614", "042100005264"],
    ["01234531", "012300000451"],
    ["01234543", "012340000053"],
    ["01234565", "012345000065"],
    ["11234502", "112000003452"],
  ])("expands UPC-E %s to %s", (short, long) => expect(toGtin(short)).toBe(toGtin(long)));

  test.each([null, undefined, "", "abc", "1234567", "123456789012345", "3.60052E+12"])("gives null for %p", (text) =>
    expect(toGtin(text)).toBeNull()
  );

  test("accepts any check digit and leaves its own result alone", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(\d{8}|\d{12,14})$/), (code) => {
        expect(toGtin(code)).toMatch(/^\d{14}$/);
        expect(toGtin(toGtin(code))).toBe(toGtin(code));
      })
    );
  });
});

describe("gtinsIn", () => {
  test.each([
    "Cleanser, UPC 0 12345 67890 5.",
    "UPC0-12345-67890-5",
    "UPC 0 12345 67890 5 12 per case",
    "Skillman, NJ 08558 012345678905",
    "UPC: 036000291452 012345678905",
    "UPC No. 12345-67890-5, shade 02",
    "UPC Code# 1234567890",
    "UPC 01234567890",
  ])("finds the code in %p", (text) => expect(gtinsIn(text)).toContain("00012345678905"));

  test("does not take drug codes, lots or dates for barcodes", () => {
    expect(gtinsIn("NDC 12345-6789-05, lot 01234565, made 2024-01-31")).toEqual([]);
  });
});
