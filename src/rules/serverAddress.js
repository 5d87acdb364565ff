const ADDRESS = /^(https?:\/\/(?:[\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])(?::(\d{1,5}))?)(\/[^\s?#]*)?$/i;

/** A typed address without its closing slash, or null if it is not one that requests can be built on. */
export const parseServerAddress = (text) => {
  const [, origin, port, path = ""] = ADDRESS.exec(text.trim()) ?? [];
  return origin && !(port > 65_535) ? origin.toLowerCase() + path.replace(/\/+$/, "") : null;
};
