/** An expected "no". Its key names a message in the locales, and its values fill that message in. */
export class Refusal extends Error {
  constructor(key, values = {}) {
    super(key);
    this.name = "Refusal";
    this.key = key;
    this.values = values;
  }
}
