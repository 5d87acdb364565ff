import { backendApi } from "./backendApi.js";

const BULK_TIMEOUT_MS = 60_000;

// All are mutations, which RTK Query can leave untracked, so that no token, page or photo stays in the store.
export const syncApi = backendApi.injectEndpoints({
  endpoints: (build) => {
    const authorised = (describe) =>
      build.mutation({
        query: ({ serverUrl, token, ...argument }) => {
          const { headers, ...request } = describe(argument);
          // A token goes only to the server it was meant for, even if the setting changes in the middle of a run.
          return { ...request, baseURL: serverUrl, headers: { ...headers, Authorization: `Bearer ${token}` } };
        },
      });
    const bulk = (describe) => authorised((argument) => ({ timeout: BULK_TIMEOUT_MS, ...describe(argument) }));

    return {
      openSession: authorised(() => ({ method: "POST", url: "/sync/session", data: {} })),
      closeSession: authorised((params) => ({ method: "DELETE", url: "/sync/session", params })),
      deleteCloudData: bulk(() => ({ method: "DELETE", url: "/sync/data" })),
      pullRecords: bulk((params) => ({ url: "/sync/pull", params })),
      pushRecords: bulk((data) => ({ method: "POST", url: "/sync/push", data })),
      downloadPhoto: bulk(({ id }) => ({ url: `/media/${id}`, responseType: "arraybuffer" })),
      uploadPhoto: bulk(({ id, bytes, mediaType, since }) => ({
        method: "PUT",
        url: `/media/${id}`,
        params: { since },
        headers: { "Content-Type": mediaType },
        // axios would send the whole buffer behind a view.
        data: bytes.buffer.slice(bytes.byteOffset, bytes.byteOffset + bytes.byteLength),
      })),
    };
  },
});
