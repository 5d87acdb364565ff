/** Keeps the higher reading where a product already has one for the day. */
export const addExposures = (tx, exposures) =>
  tx.run(
    `INSERT INTO heatDay SELECT value ->> 'productId', value ->> 'day', value ->> 'tempC', value ->> 'place'
      FROM json_each(?) WHERE true
      ON CONFLICT (productId, day) DO UPDATE SET tempC = excluded.tempC, place = excluded.place
      WHERE excluded.tempC > tempC`,
    [JSON.stringify(exposures)]
  );

export const historyOf = (tx, productId) =>
  tx.all("SELECT day, tempC, place FROM heatDay WHERE productId = ? ORDER BY day DESC", [productId]);
