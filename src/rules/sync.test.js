import { isPrivateChannel } from "./sync.js";

test.each([
  ["https://sync.example.com/api", true],
  ["http://localhost:3000", true],
  ["http://127.0.0.1:3000/", true],
  ["http://[::1]", true],
  ["http://192.168.1.4:3000", false],
  ["http://localhost.example.com", false],
  ["http://127.0.0.1.example.com", false],
  ["http://localhost:1@example.com", false],
  ["sync.example.com", false],
])("%s may carry a collection: %s", (url, expected) => {
  expect(isPrivateChannel(url)).toBe(expected);
});
