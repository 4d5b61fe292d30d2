/**
 * Gathers the look-ups of one turn of the event loop into one call of `findAll`, since under load a round trip costs
 * more than its rows. Nothing is remembered, so each answer is read after it was asked for.
 */
export function gathering<Row>(findAll: (keys: string[]) => Promise<Map<string, Row>>) {
  let batch: { keys: string[]; found: Promise<Map<string, Row>> } | undefined;

  async function findSoon(keys: string[]): Promise<Map<string, Row>> {
    await new Promise(setImmediate);
    batch = undefined;
    return findAll(keys);
  }

  return async (key: string): Promise<Row | undefined> => {
    const keys = batch?.keys ?? [];
    keys.push(key);
    batch ??= { keys, found: findSoon(keys) };
    return (await batch.found).get(key);
  };
}
