import { createReadStream } from "node:fs";
import { pipeline, Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import { unzipSync } from "fflate";
import { OperatorError } from "../config.js";

const MEGABYTE = 1024 * 1024;
const MAX_WHOLE_BYTES = 400 * MEGABYTE;
const MAX_STREAMED_BYTES = 4000 * MEGABYTE;
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
const GZIP = Buffer.from([0x1f, 0x8b]);
const ZIP = Buffer.from("PK\x03\x04", "latin1");

export const isAddress = (source) => /^https?:\/\//i.test(source);

const tooLarge = (max) => new OperatorError(`The feed is larger than ${max / MEGABYTE} MB.`);

async function* upTo(max, chunks) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > max) throw tooLarge(max);
    yield chunk;
  }
}

const download = async (address, signal) => {
  const signals = [AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS), signal].filter(Boolean);
  const response = await fetch(address, { signal: AbortSignal.any(signals) });
  if (response.ok) return Readable.fromWeb(response.body);
  await response.body?.cancel();
  throw new OperatorError(`The feed's address answered ${response.status}.`);
};

const onlyFileIn = (archive) => {
  const filter = ({ name, originalSize }) => {
    if (originalSize > MAX_WHOLE_BYTES) throw tooLarge(MAX_WHOLE_BYTES);
    return !name.endsWith("/") && !name.startsWith("__MACOSX/");
  };
  const files = Object.values(unzipSync(archive, { filter }));
  if (files.length !== 1) throw new OperatorError(`The zip holds ${files.length} files. It must hold exactly one.`);
  return files[0];
};

// Addresses often carry no extension, so the first bytes say how a feed is packed.
async function* unpack(stream) {
  const chunks = stream[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < ZIP.length) {
    const { done, value } = await chunks.next();
    if (done) break;
    head = Buffer.concat([head, value]);
  }
  const whole = (async function* () {
    yield head;
    yield* chunks;
  })();
  if (head.indexOf(GZIP) === 0) yield* pipeline(whole, createGunzip(), () => {});
  else if (head.indexOf(ZIP) === 0) yield onlyFileIn(await buffer(upTo(MAX_WHOLE_BYTES, whole)));
  else yield* whole;
}

const explain = (error) => {
  if (error instanceof OperatorError) return error;
  if (error.code === "ERR_ENCODING_INVALID_ENCODED_DATA") {
    return new OperatorError("The feed is not UTF-8 text. Save it as UTF-8 and load it again.");
  }
  return new OperatorError(`Could not read the feed: ${error.cause?.message || error.message}`, { cause: error });
};

/** A file or an http(s) address holding UTF-8 text, plain, gzipped or zipped. Read it whole or in `chunks()`. */
export const openFeed = (source, { signal } = {}) => {
  async function* read(maxBytes) {
    const decoder = new TextDecoder("utf-8", { fatal: true });
    let stream;
    try {
      stream = isAddress(source) ? await download(source, signal) : createReadStream(source, { signal });
      for await (const bytes of upTo(maxBytes, unpack(stream))) yield decoder.decode(bytes, { stream: true });
      yield decoder.decode();
    } catch (error) {
      throw explain(error);
    } finally {
      stream?.destroy();
    }
  }

  return {
    chunks: () => read(MAX_STREAMED_BYTES),
    text: async () => {
      let text = "";
      for await (const chunk of read(MAX_WHOLE_BYTES)) text += chunk;
      return text;
    },
  };
};
