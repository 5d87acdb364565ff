import { strToU8, zipSync } from "fflate";
import { columnLetters } from "../src/rules/sheets/cellText.js";

const MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const PACKAGE = "http://schemas.openxmlformats.org/package/2006/relationships";

const each = (items, toXml) => items.map((item, index) => toXml(item, index + 1)).join("");

const cellXml = (value, place) => {
  if (value instanceof Date) return `<c r="${place}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === "number") return `<c r="${place}"><v>${value}</v></c>`;
  const text = value.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return text && `<c r="${place}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
};

const rowXml = (cells, row) =>
  `<row r="${row}">${cells.map((value, column) => cellXml(value, columnLetters(column) + row)).join("")}</row>`;

/** The bytes of an xlsx file with `{ sheetName: rows }`. A cell is text, a number, or a Date at UTC midnight. */
export const workbookOf = (sheets) => {
  const names = Object.keys(sheets);
  const parts = {
    "_rels/.rels": `<Relationships xmlns="${PACKAGE}">
      <Relationship Id="book" Type="${RELATIONS}/officeDocument" Target="xl/workbook.xml"/></Relationships>`,
    "xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>
      ${each(names, (name, id) => `<sheet name="${name}" sheetId="${id}" r:id="sheet${id}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships xmlns="${PACKAGE}">
      ${each(names, (_, id) => `<Relationship Id="sheet${id}" Type="${RELATIONS}/worksheet" Target="sheet${id}.xml"/>`)}
      <Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": `<styleSheet xmlns="${MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  names.forEach((name, index) => {
    parts[`xl/sheet${index + 1}.xml`] =
      `<worksheet xmlns="${MAIN}"><sheetData>${each(sheets[name], rowXml)}</sheetData></worksheet>`;
  });
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
};
