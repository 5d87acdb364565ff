import { createHttp } from "../src/device/http.js";

export const SERVER_URL = "http://localhost";

/** Answers for notices and lookups from memory, for tests that cannot open a socket. Pass its `http` to a world. */
export const createNoticeBackend = ({ notices = [], products = {}, pageSize = 100 } = {}) => {
  const backend = { notices, products, online: true, requests: [], http: createHttp() };
  const routes = {
    "/notices": ({ since }) => {
      const items = backend.notices.slice(Number(since), Number(since) + pageSize);
      const position = Number(since) + items.length;
      const total = backend.notices.length;
      return { items, cursor: String(position), hasMore: position < total, total };
    },
    "/products/lookup": ({ barcode }) => backend.products[barcode],
  };
  backend.http.defaults.adapter = async ({ url, params }) => {
    backend.requests.push({ url, ...params });
    if (!backend.online) throw new Error("Network Error");
    const data = await (backend.intercept?.(params) ?? routes[url]?.(params));
    if (!data) throw Object.assign(new Error("Not Found"), { response: { status: 404 } });
    return { status: 200, headers: {}, data };
  };
  return backend;
};
