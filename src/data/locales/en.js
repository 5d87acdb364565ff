import backups from "./en/backups.json" with { type: "json" };
import catalogue from "./en/catalogue.json" with { type: "json" };
import common from "./en/common.json" with { type: "json" };
import heat from "./en/heat.json" with { type: "json" };
import ingredients from "./en/ingredients.json" with { type: "json" };
import notices from "./en/notices.json" with { type: "json" };
import photos from "./en/photos.json" with { type: "json" };
import plan from "./en/plan.json" with { type: "json" };
import planning from "./en/planning.json" with { type: "json" };
import problems from "./en/problems.json" with { type: "json" };
import reminders from "./en/reminders.json" with { type: "json" };
import scanner from "./en/scanner.json" with { type: "json" };
import shades from "./en/shades.json" with { type: "json" };
import sheets from "./en/sheets.json" with { type: "json" };
import sync from "./en/sync.json" with { type: "json" };
import uses from "./en/uses.json" with { type: "json" };
import vision from "./en/vision.json" with { type: "json" };

export const en = {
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
