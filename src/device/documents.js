import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// In points. iOS takes its margins from here, Android from the page's own CSS.
const PAPER = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

const openPicked = ({ uri, name }) => {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  const { size } = handle;
  return {
    name,
    size,
    read: async (offset, length) => {
      if (offset >= size || length === 0) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(Math.min(length, size - offset));
    },
    // The picker gave a copy in the cache, so the user's own file stays.
    close: async () => {
      handle.close();
      if (file.exists) file.delete();
    },
  };
};

/** Files that come from, or go to, other apps. */
export const createDocuments = ({ files }) => ({
  /** `{ name, size, read(offset, length), close() }`, or null when the user backs out. */
  choose: async () => {
    // Providers label CSV in many ways, and a filter would grey out good files.
    const { canceled, assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return canceled ? null : openPicked(assets[0]);
  },
  /** Hands one of the app's files to the share sheet. */
  share: async (path, { mimeType, UTI }) => shareAsync(await files.address(path), { mimeType, UTI }),
  /** Makes a PDF of a page and shares it as `name`. */
  print: async ({ html, name, paper }) => {
    const { uri } = await printToFileAsync({ html, ...PAPER[paper], margins: MARGINS });
    const named = new File(Paths.cache, `${name}.pdf`);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
});
