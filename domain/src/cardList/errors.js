/** Makes the whole file unusable. `parseCardList` returns its code. */
export class CardListError extends Error {
  constructor(code, options) {
    super(`Card list is unusable with code ${code}`, options);
    this.name = "CardListError";
    this.code = code;
  }
}
