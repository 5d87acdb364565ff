import { CATEGORIES } from "../data/categories.js";
import { isCurrency } from "../rules/money.js";
import { newProduct } from "../rules/product.js";
import { COPIES, readFormValues, toFormValues } from "../rules/productForm.js";
import { indexById } from "../utils/collections.js";
import { Refusal } from "../utils/refusal.js";
import { createQueue } from "../utils/tasks.js";
import { nameKey } from "../utils/text.js";
import { copyPhotos, discardUnsavedPhotos, putOwnerPhotos } from "./photoActions.js";
import { putReminderChoice } from "./reminderActions.js";
import { selectCategory } from "./slices/browse.slice.js";
import { selectPhotos } from "./slices/photos.slice.js";
import { selectProduct } from "./slices/products.slice.js";
import { selectRecord } from "./slices/records.slice.js";
import { selectReminderChoice } from "./slices/reminders.slice.js";
import { saveSettings, selectSettings } from "./slices/settings.slice.js";
import { write } from "./write.js";

const DRAFTS_KEY = "productDraft";

const startingProduct = (state, device, { shadeOf, againOf, name, brand, notes, barcode, category, storage }) => {
  const source = selectProduct(state, shadeOf ?? againOf);
  if (source) return COPIES[shadeOf ? "shade" : "again"](source);
  const { lastCategory, lastCurrency } = selectSettings(state);
  return {
    ...{ name, brand, notes, barcode, storage },
    category: [category, selectCategory(state), lastCategory, "makeup"].find((one) => CATEGORIES.includes(one)),
    currency: [lastCurrency, device.getLocales()[0].currencyCode, "USD"].find(isCurrency),
  };
};

/**
 * What a form starts from: the `base` product, its `initial` values, and any `draft` left when the app was closed.
 * `params` has the `id` to edit, or what a new product starts with.
 */
export const openForm =
  (params, decimalMark) =>
  async (_, getState, { device }) => {
    const state = getState();
    const { id, shadeOf, againOf, wishId, barcode } = params;
    const key = id ?? ["new", shadeOf && "shade", shadeOf, againOf, wishId, barcode].filter(Boolean).join(":");
    const base = id ? selectProduct(state, id) : { status: "unopened", ...startingProduct(state, device, params) };
    const initial = toFormValues(base, {
      photos: selectPhotos(state, id ?? againOf),
      reminder: id ? selectReminderChoice(state, id) : null,
      decimalMark,
    });
    const drafts = await device.preferences.get(DRAFTS_KEY).catch(() => null);
    return { key, base, initial, wishId, draft: drafts?.[key]?.values ?? null };
  };

/** The values that differ from those the form started with. */
export const changedValues = (values, initial) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name]))
  );

const inTurn = createQueue();

/** Keeps a form's changed values on the device, or with none forgets its draft. Failing to is not worth a message. */
export const keepDraft =
  (key, values = {}) =>
  (_, __, { device: { preferences } }) =>
    inTurn(async () => {
      const { [key]: previous, ...others } = (await preferences.get(DRAFTS_KEY)) ?? {};
      if (Object.keys(values).length > 0) await preferences.set(DRAFTS_KEY, { ...others, [key]: { values } });
      else if (previous) await preferences.set(DRAFTS_KEY, others);
    }).catch(() => {});

export const abandonForm = (key, photos) => async (dispatch) => {
  await dispatch(keepDraft(key));
  await dispatch(discardUnsavedPhotos(photos));
};

// Only what the user changed is written, so an edit that synced in while the form was open survives.
const editOf = (stored, fields, initialFields, now) => {
  if (stored?.name == null) throw new Refusal("catalogue.missing.message");
  const edit = { id: stored.id, ...changedValues(fields, initialFields) };
  if ("storage" in edit && nameKey(edit.storage) !== nameKey(stored.storage)) edit.storedAt = now;
  if ("priceMinor" in edit || "currency" in edit)
    Object.assign(edit, { priceMinor: fields.priceMinor, currency: fields.currency });
  if ("currency" in edit && edit.currency !== stored.currency) edit.goalCostMinor = null;
  return edit;
};

/** Saves the product with its photos and reminder in one transaction, and gives the product. */
export const saveForm =
  ({ key, base, initial, wishId }, values) =>
  async (dispatch, getState, { device, clock }) => {
    const { fields } = readFormValues(values);
    const changed = changedValues(values, initial);
    const photos = base.previousId && !base.id ? await dispatch(copyPhotos(values.photos)) : values.photos;
    const product = await dispatch(
      write(async (tx) => {
        const edit = base.id
          ? editOf((await tx.get("product", [base.id]))[0], fields, readFormValues(initial).fields, clock.now())
          : newProduct({ ...base, ...fields, id: device.newId() }, clock.now());
        const [saved] = await tx.put("product", [edit]);
        if (!base.id || "photos" in changed) {
          const known = indexById(initial.photos);
          const syncedIn = selectPhotos(getState(), saved.id).filter(({ id }) => !known[id]);
          await putOwnerPhotos(tx, "product", saved.id, [...photos, ...syncedIn]);
        }
        if ("reminder" in changed) await putReminderChoice(tx, getState(), saved, values.reminder);
        if (selectRecord(getState(), "wishItem", wishId)) await tx.erase("wishItem", [wishId]);
        return saved;
      })
    );
    await dispatch(abandonForm(key, values.photos));
    if (!base.id)
      await dispatch(saveSettings({ lastCategory: product.category, lastCurrency: product.currency })).catch(() => {});
    return product;
  };
