import { randomUUID } from "node:crypto";
import { KEY_TOKEN_PREFIX, newSyncKey } from "../src/rules/syncKey.js";

export const newKeyToken = () => KEY_TOKEN_PREFIX + newSyncKey(randomUUID);

/** A product as it travels. */
export const wireProduct = (id, { fields, ...stamps } = {}) => ({
  type: "product",
  id,
  updatedAt: 1000,
  deletedAt: null,
  deviceId: "a",
  fields: { name: id, category: "makeup", currency: "USD", status: "unopened", createdAt: 1, ...fields },
  ...stamps,
});

/** Calls the sync routes directly. Each call gives `{ status, body }`. */
export const syncClient = (url, token = newKeyToken()) => {
  const request = async (method, path, body) => {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { "content-type": isJson ? "application/json" : "image/jpeg" }),
    };
    const response = await fetch(url + path, { method, headers, body: isJson ? JSON.stringify(body) : body });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonReply = response.headers.get("content-type")?.includes("json");
    return { status: response.status, body: isJsonReply ? JSON.parse(bytes) : bytes };
  };
  const pull = (since = "") => request("GET", `/sync/pull?since=${since}`);
  return {
    token,
    request,
    pull,
    push: (records, since) => request("POST", "/sync/push", { records, since }),
    pullAll: async (since) => {
      const records = [];
      for (let more = true; more;) {
        const { body } = await pull(since);
        records.push(...body.records);
        ({ cursor: since, more } = body);
      }
      return { records, cursor: since };
    },
  };
};
