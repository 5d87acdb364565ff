import backups from "./es/backups.json" with { type: "json" };
import catalogue from "./es/catalogue.json" with { type: "json" };
import common from "./es/common.json" with { type: "json" };
import heat from "./es/heat.json" with { type: "json" };
import ingredients from "./es/ingredients.json" with { type: "json" };
import notices from "./es/notices.json" with { type: "json" };
import photos from "./es/photos.json" with { type: "json" };
import plan from "./es/plan.json" with { type: "json" };
import planning from "./es/planning.json" with { type: "json" };
import problems from "./es/problems.json" with { type: "json" };
import reminders from "./es/reminders.json" with { type: "json" };
import scanner from "./es/scanner.json" with { type: "json" };
import shades from "./es/shades.json" with { type: "json" };
import sheets from "./es/sheets.json" with { type: "json" };
import sync from "./es/sync.json" with { type: "json" };
import uses from "./es/uses.json" with { type: "json" };
import vision from "./es/vision.json" with { type: "json" };

export const es = {
  backups,
  catalogue,
  common,
  heat,
  ingredients,
  notices,
  photos,
  plan,
  planning,
  problems,
  reminders,
  scanner,
  shades,
  sheets,
  sync,
  uses,
  vision,
};
