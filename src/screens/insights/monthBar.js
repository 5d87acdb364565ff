/** A BarChart bar for a "YYYY-MM" month. */
export const monthBar = (format, month, value, text) => ({
  key: month,
  label: format.day(`${month}-01`, "shortMonth"),
  name: format.day(`${month}-01`, "month"),
  value,
  text,
});
