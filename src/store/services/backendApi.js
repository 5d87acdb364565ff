import { createApi } from "@reduxjs/toolkit/query";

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

/** Calls an endpoint afresh from a thunk. Gives its data or throws its `{ status }`. */
export const callBackend = (endpoint, argument) => (dispatch) =>
  dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true, track: false })).unwrap();
