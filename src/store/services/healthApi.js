import { backendApi, callBackend } from "./backendApi.js";

const healthApi = backendApi.injectEndpoints({
  endpoints: (build) => ({ health: build.query({ query: (baseURL) => ({ url: "/health", baseURL }) }) }),
});

/** Whether a healthy backend answers at an address. */
export const isServerUp = (address) => (dispatch) =>
  dispatch(callBackend(healthApi.endpoints.health, address)).then(
    (answer) => answer?.ok === true,
    () => false
  );
