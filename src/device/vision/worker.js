import { createEngine } from "./engine.js";

let perform;

self.onmessage = ({ data: { origin, job } }) => {
  perform ??= createEngine(async (path) => self.importScripts(`${origin}/${path}`));
  perform(job, (message) => self.postMessage(message));
};
