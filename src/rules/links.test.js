import { cleanLink } from "./links.js";

test.each([
  ["/product/abc?tab=uses", "/product/abc?tab=uses"],
  ["/storage/place?name=Ba%C3%B1o%20%26%20car", "/storage/place?name=Ba%C3%B1o%20%26%20car"],
  ["/storage/place?name=a&name=b", "/storage/place?name=b"],
  ["/product/new?name&againOf=constructor", "/product/new"],
  ["/product/__proto__/edit", "/"],
  ["/product/%E0%A4", "/"],
])("%s opens %s", (link, cleaned) => expect(cleanLink(link)).toBe(cleaned));
