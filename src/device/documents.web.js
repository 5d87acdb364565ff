import { getDocumentAsync } from "expo-document-picker";

const PRINT_FRAME = "print-frame";

const loadFrame = (html) =>
  new Promise((resolve) => {
    document.getElementById(PRINT_FRAME)?.remove();
    const frame = Object.assign(document.createElement("iframe"), { id: PRINT_FRAME, srcdoc: html, tabIndex: -1 });
    // Firefox prints nothing from a frame that is not displayed.
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.setAttribute("sandbox", "allow-same-origin allow-modals");
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });

/** The browser's file chooser, downloads and print dialog. */
export const createDocuments = ({ files }) => ({
  choose: async () => {
    const { canceled, assets } = await getDocumentAsync({ type: "*/*", base64: false });
    if (canceled || assets.length === 0) return null;
    const [{ file, uri }] = assets;
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => URL.revokeObjectURL(uri),
    };
  },
  share: async (path) => {
    const href = await files.address(path);
    Object.assign(document.createElement("a"), { href, download: path.split("/").pop() }).click();
  },
  // Some browsers return from print() at once, so the frame stays until the next one replaces it.
  print: async ({ html }) => (await loadFrame(html)).contentWindow.print(),
});
