/** Something the person at the terminal can put right: shown as a message, with no stack. */
export class Problem extends Error {
  constructor(
    message: string,
    readonly details: readonly string[] = [],
  ) {
    super(message);
  }
}
