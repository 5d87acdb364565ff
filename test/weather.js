import { createHttp } from "../src/device/http.js";

export const SERVER_URL = "http://localhost:3000";

/** An axios client that never leaves the process. `answer` is a body, or a function that gives one or throws. */
export const createWeatherStandIn = (answer) => {
  const server = { answer, requests: [], http: createHttp() };
  server.http.defaults.adapter = async (config) => {
    if (config.url !== "/weather" && config.url !== "/health") throw new Error("No such route");
    server.requests.push(config);
    const data = typeof server.answer === "function" ? await server.answer(config) : server.answer;
    return { data, status: 200, headers: {}, config };
  };
  return server;
};

export const failWith = (status) => () => {
  throw Object.assign(new Error("Request failed"), { response: status ? { status } : undefined });
};
