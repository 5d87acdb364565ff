import { parseServerAddress } from "./serverAddress.js";

test.each([
  [" HTTPS://Makeup.Example.com/ ", "https://makeup.example.com"],
  ["http://192.168.1.20:3000", "http://192.168.1.20:3000"],
  ["http://[::1]:3000/Api/", "http://[::1]:3000/Api"],
  ["example.com", null],
  ["ftp://example.com", null],
  ["https://", null],
  ["https://example.com:99999", null],
  ["https://example.com/?a=1", null],
  ["https://name:word@example.com", null],
])("%j is read as %j", (text, address) => expect(parseServerAddress(text)).toBe(address));
