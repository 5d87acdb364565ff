import { sizes } from "../../data/theme";

/** Seven thumb-sized days in a row, reaching into the gutters on a phone too narrow for them. */
export const weekRow = { flexDirection: "row", alignSelf: "center", width: "100%", minWidth: 7 * sizes.target };
