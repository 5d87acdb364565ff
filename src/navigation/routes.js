/** Every screen with its web path. `feature` names what the plan must allow; `menu` is the group that lists it. */
export const ROUTES = {
  Collection: { path: "" },
  Menu: { path: "menu" },
  Filters: { path: "filter", animation: "slide_from_bottom" },
  ProductNew: { path: "product/new" },
  Product: { path: "product/:id" },
  ProductEdit: { path: "product/:id/edit" },
  UseHistory: { path: "product/:id/uses" },
  Scanner: { path: "scan" },
  Today: { path: "today" },
  Reminders: { path: "reminders" },
  Value: { path: "value", menu: "collection", icon: "chart-line" },
  Shades: { path: "shades", menu: "collection", icon: "palette-outline" },
  Storage: { path: "storage", menu: "collection", icon: "dresser-outline" },
  Place: { path: "storage/place" },
  Archive: { path: "archive", menu: "collection", icon: "archive-outline" },
  Import: { path: "import", menu: "collection", icon: "table-arrow-left" },
  Routines: { path: "routines", feature: "routines", menu: "planning", icon: "weather-sunset" },
  Rotation: { path: "rotation", feature: "rotation", menu: "planning", icon: "calendar-sync-outline" },
  Kits: { path: "kits", feature: "kits", menu: "planning", icon: "bag-suitcase-outline" },
  Kit: { path: "kits/:id", feature: "kits" },
  BeforeYouBuy: { path: "before-you-buy", feature: "beforeYouBuy", menu: "planning", icon: "shopping-search-outline" },
  Wishlist: { path: "wishlist", feature: "wishlist", menu: "planning", icon: "heart-outline" },
  Insights: { path: "insights", feature: "insights", menu: "planning", icon: "chart-box-outline" },
  Ingredients: { path: "ingredients", menu: "safety", icon: "text-recognition" },
  Watchlist: { path: "watchlist", menu: "safety", icon: "eye-outline" },
  Safety: { path: "safety", menu: "safety", icon: "shield-alert-outline" },
  Deleted: { path: "deleted", menu: "app", icon: "trash-can-outline" },
  Settings: { path: "settings", menu: "app", icon: "cog-outline" },
};

export const MENU = Object.entries(ROUTES)
  .filter(([, route]) => route.menu)
  .map(([name, route]) => ({ name, ...route }));
