/** Amber while it is hot, and grey for anything quieter. */
export const lookOf = (level) => ({
  tone: level === "hot" ? "warn" : "quiet",
  icon: level === "wasHot" ? "history" : "thermometer",
});
