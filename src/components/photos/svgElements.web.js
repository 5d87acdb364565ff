// The browser's own elements: every list row draws with these, and the library's wrappers would load at launch.
export const Svg = "svg";
export const Path = "path";
