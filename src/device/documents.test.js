import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createDocuments } from "./documents";
import { createFiles } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createFiles({ space: "documents", newId: () => "id" });
const documents = createDocuments({ files });

const cached = (name, text) => {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
};

const lastShared = async () => {
  const [uri, options] = shareAsync.mock.lastCall;
  return { name: new File(uri).name, text: await new File(uri).text(), ...options };
};

test("a chosen file reads in pieces, and its copy goes when it is closed", async () => {
  const uri = cached("copy.csv", "Name\nTint");
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: "stash.csv" }] });
  const file = await documents.choose();
  expect(file).toMatchObject({ name: "stash.csv", size: 9 });
  expect(new TextDecoder().decode(await file.read(5, 512))).toBe("Tint");
  expect(await file.read(9, 512)).toHaveLength(0);
  await file.close();
  expect(new File(uri).exists).toBe(false);
});

test("backing out of the chooser gives null", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documents.choose()).toBeNull();
});

test("a file is shared by its address, with its type", async () => {
  await files.write("outbox/list.csv", "id,name");
  await documents.share("outbox/list.csv", { mimeType: "text/csv" });
  expect(await lastShared()).toMatchObject({ name: "list.csv", text: "id,name", mimeType: "text/csv" });
});

test("a PDF is shared under its name, replacing the last one", async () => {
  for (const text of ["first", "second"]) {
    printToFileAsync.mockResolvedValueOnce({ uri: cached(`${text}.pdf`, text) });
    await documents.print({ html: "<p>List</p>", name: "inventory", paper: "a4" });
    expect(await lastShared()).toMatchObject({ name: "inventory.pdf", text, mimeType: "application/pdf" });
  }
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: "<p>List</p>", width: 595 }));
});
