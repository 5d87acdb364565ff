// A cell is a string, or a number when a workbook stored one.
const PLACEHOLDER = /^(?:#?n\/?a|null|[-–—?]+)$/i;

/** Spreadsheets keep 15 digits, so 19.989999999999998 is 19.99. */
export const rawText = (cell) => (typeof cell === "number" ? String(Number(cell.toPrecision(15))) : (cell ?? ""));

/** What a person meant by a cell: trimmed, and empty for "n/a" and its like. */
export const cellText = (cell) => {
  const text = rawText(cell).trim();
  return PLACEHOLDER.test(text) ? "" : text;
};

export const filledCells = (cells) => cells.map(cellText).filter(Boolean);

/** Enough of a row to know it by. */
export const rowText = (cells) => filledCells(cells).slice(0, 4).join(", ");

/** "A", "B" … "AA", as spreadsheets name their columns. */
export const columnLetters = (index) =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : "") + String.fromCharCode(65 + (index % 26));
