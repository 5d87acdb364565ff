import { createApi } from "@reduxjs/toolkit/query";
import { lateMiddleware, reducer } from "../reducer.js";

/** An axios request through `http`. A failure is `{ status }`, with status 0 when no answer came. */
const axiosBaseQuery = async (request, { extra, getState, signal }) => {
  const baseURL = getState().settings.serverUrl ?? extra.device.defaultServerUrl;
  if (!baseURL) return { error: { status: 0 } };
  try {
    const { data } = await extra.http.request({ baseURL, signal, ...request });
    return { data };
  } catch (error) {
    return { error: { status: error.response?.status ?? 0, data: error.response?.data } };
  }
};

/** Each service adds its own endpoints with `injectEndpoints`. */
export const backendApi = createApi({
  reducerPath: "backend",
  baseQuery: axiosBaseQuery,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

// The API joins the store when it is first needed, so that launch does not load RTK Query.
reducer.inject(backendApi);
lateMiddleware.addMiddleware(backendApi.middleware);

/** Calls an endpoint afresh from a thunk. Gives its data or throws its `{ status }`. */
export const callBackend = (endpoint, argument) => (dispatch, getState) => {
  // An injected reducer has no state until some action has passed through it.
  if (!getState()[backendApi.reducerPath]) dispatch({ type: "backend/joined" });
  return dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true, track: false })).unwrap();
};
