import { nearestReading } from "../db/weather.js";

// Checked as text, because the validator would read a blank as 0 and "0x10" as 16.
const coordinate = { type: "string", pattern: "^[+-]?\\d{1,3}(\\.\\d{1,20})?$" };
const number = { type: "number" };
const text = { type: "string" };

const schema = {
  querystring: { type: "object", required: ["lat", "lon"], properties: { lat: coordinate, lon: coordinate } },
  response: {
    200: {
      type: "object",
      properties: { tempC: number, observedAt: text, distanceKm: number, recentHighC: number, recentHighAt: text },
    },
  },
};

const BAD_POSITION = {
  statusCode: 400,
  error: "Bad Request",
  message: "Give lat from -90 to 90 and lon from -180 to 180, in decimal degrees.",
};
const NO_READING = { statusCode: 404, error: "Not Found", message: "No reading within 75 km and three hours." };

export const weatherRoutes = async (app, { db, clock }) => {
  app.get("/weather", { schema, attachValidation: true }, async (request, reply) => {
    const position = { lat: Number(request.query.lat), lon: Number(request.query.lon) };
    if (request.validationError || Math.abs(position.lat) > 90 || Math.abs(position.lon) > 180) {
      return reply.code(400).send(BAD_POSITION);
    }
    const reading = await nearestReading(db, position, clock.now());
    if (!reading) return reply.code(404).send(NO_READING);
    return {
      tempC: reading.tempC,
      observedAt: new Date(reading.observedAt).toISOString(),
      distanceKm: Math.round(reading.distanceKm * 10) / 10,
      recentHighC: reading.highC,
      recentHighAt: new Date(reading.highAt).toISOString(),
    };
  });
};
