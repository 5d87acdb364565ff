// The icon font names 7,000 glyphs, and that list alone would be an eighth of the launch script.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const ALL_GLYPHS =
  "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
const LIST = "src/data/icons.json";

const glyphs = JSON.parse(readFileSync(ALL_GLYPHS, "utf8"));
const modules = readdirSync("src", { recursive: true }).filter((name) => /(?<!\.test)\.js$/.test(name));
const quoted = new Set(
  modules.flatMap((name) => readFileSync(join("src", name), "utf8").match(/(?<=")[a-z0-9-]+(?=")/g) ?? [])
);
const inUse = Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));

if (!process.argv.includes("--check")) {
  writeFileSync(LIST, `${JSON.stringify(inUse, null, 2)}\n`);
} else {
  const listed = JSON.parse(readFileSync(LIST, "utf8"));
  if (Object.keys(inUse).some((name) => listed[name] !== inUse[name])) {
    console.error(`${LIST} is out of date. Run "npm run icons".`);
    process.exit(1);
  }
}
