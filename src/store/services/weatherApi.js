import { backendApi } from "./backendApi.js";

export const weatherApi = backendApi.injectEndpoints({
  endpoints: (build) => ({
    nearbyWeather: build.query({ query: ({ lat, lon }) => ({ url: "/weather", params: { lat, lon } }) }),
  }),
});
