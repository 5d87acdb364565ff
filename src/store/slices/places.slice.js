import { createSelector } from "@reduxjs/toolkit";
import { canGetWarm, kindOf, placeKeyOf, placesOf } from "../../rules/places.js";
import { nameKey } from "../../utils/text.js";
import { selectActiveProducts } from "./products.slice.js";

const selectCorrections = (state) => state.records.place;

export const selectPlaces = createSelector([selectActiveProducts, selectCorrections], placesOf);

export const selectPlace = (state, name) => {
  const wanted = nameKey(name);
  return selectPlaces(state).find(({ key }) => key === wanted);
};

export const selectPlaceKind = (state, name) => kindOf(name, selectCorrections(state));

export const selectIsWarmPlace = (state, name) => canGetWarm({ kind: selectPlaceKind(state, name) });

export const selectUnplacedProducts = createSelector([selectActiveProducts], (products) =>
  products.filter((product) => !placeKeyOf(product))
);
