import { PRODUCT_TYPES } from "../../data/categories.js";
import { SHOWCASE } from "../../data/showcase.js";
import { addDays, dateAt, dayOf } from "../../utils/days.js";
import { THUMBNAIL_SIDE } from "../photos.js";
import { isOpened, newProduct } from "../product.js";
import { derivedId } from "../recordTypes.js";
import { reminderIdOf } from "../reminders.js";
import { planProducts } from "./plans.js";
import { createRandom } from "./random.js";

const MINUTE_MS = 60_000;

const toProduct = ({ opened, idle, uses, finished, previous, ...fields }, { random, daysAgo }) => {
  const purchaseDate = daysAgo((opened ?? 0) + random.between(2, 60));
  return newProduct(
    {
      id: random.uuid(),
      category: PRODUCT_TYPES[fields.type].category,
      currency: "USD",
      purchaseDate,
      openedAt: opened ? daysAgo(opened) : null,
      ...(finished && { status: "archived", archiveReason: "finished", archivedAt: +dateAt(daysAgo(finished), 20) }),
      ...fields,
    },
    +dateAt(purchaseDate, 18)
  );
};

// The last use falls on the last day. The others each fall somewhere in an even share of the days before it.
const usesOf = ({ opened, finished, idle = finished ?? 1, uses = 0 }, productId, { random, daysAgo }) => {
  const share = (opened - idle) / Math.max(1, uses - 1);
  const endOfShare = (index) => idle + Math.ceil(index * share);
  return Array.from({ length: uses }, (_, index) => {
    const ago =
      index === 0 ? idle : random.between(Math.min(endOfShare(index - 1) + 1, endOfShare(index)), endOfShare(index));
    const day = daysAgo(Math.min(opened, ago));
    const usedAt = +dateAt(day, 7) + random.between(0, 150) * MINUTE_MS;
    return { id: random.uuid(), productId, day, usedAt, source: random.chance(0.2) ? "routine" : "manual" };
  });
};

const photoOf = (product, { random }) => ({
  id: random.uuid(),
  ownerType: "product",
  ownerId: product.id,
  order: 0,
  isolated: true,
  format: "png",
  width: THUMBNAIL_SIDE,
  height: THUMBNAIL_SIDE,
});

const reminderOf = (product, { random, daysAgo }) => {
  const isTool = product.category === "tool";
  const targetType = isTool ? "toolCleaning" : "productReview";
  const intervalDays = isTool ? 7 : 30;
  const lastDoneAt = Math.max(+dateAt(product.openedAt), +dateAt(daysAgo(random.between(1, intervalDays + 3))));
  const id = reminderIdOf(product.id);
  return { id, targetType, productId: product.id, intervalDays, lastDoneAt, active: true };
};

const planningOf = (opened, { random, now }) => {
  const ofTypes = (...types) => types.flatMap((type) => opened.find((product) => product.type === type)?.id ?? []);
  const kit = { id: random.uuid(), name: "Weekend in Lisbon", createdAt: now };
  const packing = ofTypes("cleanser", "moisturiser", "faceSunscreen", "mascara", "lipstick", "perfume");
  const rotating = ofTypes("lipGloss", "bronzer", "lipBalm", "polish");
  return {
    routine: [
      {
        id: derivedId("routine", "am"),
        slot: "am",
        steps: ofTypes("cleanser", "serum", "moisturiser", "faceSunscreen"),
      },
      { id: derivedId("routine", "pm"), slot: "pm", steps: ofTypes("cleanser", "moisturiser") },
    ],
    rotationSlot: rotating.map((productId, index) => ({
      id: derivedId("rotationSlot", index * 2, productId),
      weekday: index * 2,
      productId,
    })),
    travelKit: [kit],
    kitItem: packing.map((productId, index) => ({
      id: derivedId("kitItem", kit.id, productId),
      kitId: kit.id,
      productId,
      packed: index < 4,
    })),
    wishItem: [{ id: random.uuid(), name: "Cream Bronzer", brand: "Solenne", priority: 2, createdAt: now }],
  };
};

/**
 * An invented collection as `{ [recordType]: records }`, the same for the same seed and day. It opens with the
 * showcase, of which ten products were used yesterday; nothing is used today. `favouriteUses` sets the number of uses
 * of the first product.
 */
export const inventCollection = ({ seed = 1, now, products = SHOWCASE.length, uses = 0, favouriteUses }) => {
  const random = createRandom(seed);
  const today = dayOf(now);
  const context = { random, now, daysAgo: (count) => addDays(today, -count) };
  const plans = planProducts({ products, uses, favouriteUses }, random);
  const product = plans.map((plan) => toProduct(plan, context));
  plans.forEach(({ previous }, index) => (product[index].previousId = product[previous]?.id ?? null));
  const opened = product.filter(isOpened);
  return {
    product,
    photo: product.map((owner) => photoOf(owner, context)),
    useLog: plans.flatMap((plan, index) => usesOf(plan, product[index].id, context)),
    reminder: opened
      .filter(({ category }, index) => category === "tool" || index % 3 === 1)
      .map((owner) => reminderOf(owner, context)),
    watchTerm: ["fragrance", "phenoxyethanol"].map((term) => ({ id: derivedId("watchTerm", term), term })),
    ...planningOf(opened, context),
  };
};
