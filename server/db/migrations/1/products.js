export const products = (db) =>
  db.schema
    .createTable("product")
    .addColumn("gtin", "text", (column) => column.primaryKey())
    .addColumn("name", "text")
    .addColumn("brand", "text")
    .addColumn("category", "text")
    .addColumn("credit", "text")
    .execute();
