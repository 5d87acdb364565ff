import backups from "./pl/backups.json" with { type: "json" };
import catalogue from "./pl/catalogue.json" with { type: "json" };
import common from "./pl/common.json" with { type: "json" };
import heat from "./pl/heat.json" with { type: "json" };
import ingredients from "./pl/ingredients.json" with { type: "json" };
import notices from "./pl/notices.json" with { type: "json" };
import photos from "./pl/photos.json" with { type: "json" };
import plan from "./pl/plan.json" with { type: "json" };
import planning from "./pl/planning.json" with { type: "json" };
import problems from "./pl/problems.json" with { type: "json" };
import reminders from "./pl/reminders.json" with { type: "json" };
import scanner from "./pl/scanner.json" with { type: "json" };
import shades from "./pl/shades.json" with { type: "json" };
import sheets from "./pl/sheets.json" with { type: "json" };
import sync from "./pl/sync.json" with { type: "json" };
import uses from "./pl/uses.json" with { type: "json" };
import vision from "./pl/vision.json" with { type: "json" };

export const pl = {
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
