import fastifyStatic from "@fastify/static";

// Expo puts a hash of the content in these names, so a changed file has a new address.
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?(\.\w+)+$/;

const setHeaders = (response, path) => {
  response.setHeader("cache-control", HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache");
  response.setHeader("vary", "accept-encoding");
};

// A missing script must be a 404 and not the page, or a browser would keep HTML under the script's name.
const wantsPage = ({ method, url, headers }) =>
  (method === "GET" || method === "HEAD") &&
  (headers.accept?.includes("text/html") || !/\.\w+$/.test(url.split("?")[0]));

const isScriptedCall = ({ headers }) => headers.accept?.includes("application/json");

/** Serves a web build beside the API. An address that is neither a file nor a route is one of the app's screens. */
export const webSite = (root) => ({
  register: (app) => app.register(fastifyStatic, { root, setHeaders, cacheControl: false, preCompressed: true }),
  fallback: (request, reply) =>
    wantsPage(request) && !isScriptedCall(request) ? reply.code(200).sendFile("index.html") : null,
});
