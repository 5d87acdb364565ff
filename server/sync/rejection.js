/** A request that sync turns down. `code` is for the app, and `message` for a person. */
export class Rejection extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.body = { statusCode, code, message, ...details };
  }
}
