/** Fills fields of the open product form by their labels. */
export const fillForm = async (app, fields) => {
  for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value);
};

/** Adds a product through the form, and ends on its Detail. */
export const addProduct = async (app, fields) => {
  await app.goto("/product/new");
  await fillForm(app, fields);
  await app.press("Save");
  await app.button("Log use").waitFor();
};

/** A row of the Collection or another list, whose name starts with the product's. */
export const rowOf = (app, name) => app.button(new RegExp(`^${name}`));

export const seeTile = (app, name) => app.role("group", name).waitFor();
