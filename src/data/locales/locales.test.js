import { readFileSync } from "node:fs";
import { createInstance } from "i18next";
import { sourceFiles } from "../../../test/sources";
import { en } from "./en";
import { LANGUAGES } from "./languages";

const PLURAL = /_(zero|one|two|few|many|other)$/;
const FILE_NAME = /\.(json|db|js|csv|zip|html|pdf)$/;
// Names in the database's meta table, which only look like keys.
const STORED_NAMES = ["notices.checkedAt", "notices.cursor", "sync.paused"];

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
  );

const baseOf = (key) => key.replace(PLURAL, "");
const placeholdersIn = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const isCount = (placeholder) => placeholder.startsWith("{{count");

const english = new Map(flatten(en));
const englishBases = new Set([...english.keys()].map(baseOf));
const code = sourceFiles().join("\n");
const keysMatching = (pattern) => [...code.matchAll(pattern)].map(([, key]) => key);

test("every key that the code names exists", () => {
  const named = keysMatching(new RegExp(`"((?:${Object.keys(en).join("|")})\\.[\\w.]+)"`, "g"));
  const isKnown = (key) => [...englishBases].some((base) => base === key || base.startsWith(key.replace(/\.?$/, ".")));
  expect(named.length).toBeGreaterThan(0);
  expect(named.filter((key) => !FILE_NAME.test(key) && !STORED_NAMES.includes(key) && !isKnown(key))).toEqual([]);
});

test("a key with plural forms is never asked for without a count", () => {
  const uncounted = keysMatching(/\bt\("([\w.]+)"(?:\)|, {(?![^}]*\bcount\b))/g);
  expect(uncounted.filter((key) => english.has(`${key}_other`))).toEqual([]);
});

describe.each(Object.keys(LANGUAGES).filter((language) => language !== "en"))("%s", (language) => {
  const load = async () => new Map(flatten(await LANGUAGES[language].load()));

  test("has every key, in each plural form of the language, and no others", async () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) => {
      if (key.endsWith("_other")) return forms.map((form) => `${baseOf(key)}_${form}`);
      return key.endsWith("_one") ? [] : [key];
    });
    const written = [...(await load())].filter(([, text]) => text.trim()).map(([key]) => key);
    expect(written.sort()).toEqual(wanted.sort());
  });

  test("fills in the same values as English", async () => {
    const differing = [...(await load())].filter(([key, text]) => {
      const model = english.get(key) ?? english.get(`${baseOf(key)}_other`);
      // A singular may say "every day" where English says "every 1 day", or the reverse.
      const needed = (line) => placeholdersIn(line).filter((name) => !(key.endsWith("_one") && isCount(name)));
      return String(needed(text)) !== String(needed(model));
    });
    expect(differing).toEqual([]);
  });

  test("answers every counted key itself, whatever the count", async () => {
    const i18n = createInstance();
    const translation = await LANGUAGES[language].load();
    await i18n.init({ lng: language, fallbackLng: false, resources: { [language]: { translation } } });
    const counted = [...english].filter(([key, text]) => PLURAL.test(key) || placeholdersIn(text).some(isCount));
    const unanswered = counted.flatMap(([key]) =>
      [0, 1, 2, 5, 12, 22, 1.5, 1_000_000]
        .filter((count) => !i18n.exists(baseOf(key), { count }))
        .map((count) => `${key}: ${count}`)
    );
    expect(unanswered).toEqual([]);
  });

  test("words each iOS permission prompt", () => {
    const { ios } = JSON.parse(readFileSync(`src/data/locales/prompts/${language}.json`, "utf8"));
    // Expo writes these between quotation marks without escaping them.
    const prompt = expect.stringMatching(/^[^"\\]+$/);
    expect(ios).toEqual({
      NSCameraUsageDescription: prompt,
      NSLocalNetworkUsageDescription: prompt,
      NSLocationWhenInUseUsageDescription: prompt,
      NSPhotoLibraryUsageDescription: prompt,
    });
  });
});
