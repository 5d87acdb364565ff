// Records are looked up by id in plain objects, where these words would find something.
const isBuiltIn = (word) => word in Object.prototype;

/** A link's path with one plain value for each parameter, or the Collection's path when it cannot be read. */
export const cleanLink = (link) => {
  const [path, query = ""] = link.split("?");
  try {
    if (path.split("/").map(decodeURIComponent).some(isBuiltIn)) return "/";
    const pairs = query.split("&").map((pair) => [pair, ...pair.split("=").map(decodeURIComponent)]);
    const usable = pairs.filter(([, name, value]) => value && !isBuiltIn(name) && !isBuiltIn(value));
    const byName = new Map(usable.map(([pair, name]) => [name, pair]));
    return byName.size > 0 ? `${path}?${[...byName.values()].join("&")}` : path;
  } catch {
    return "/";
  }
};
