import * as z from 'zod/mini';
import { create } from 'zustand';
import { loadShelf, saveDocument } from './documents';

export const localValuesStore = create<{ values: Readonly<Record<string, unknown>> }>(() => ({ values: {} }));

export interface LocalValue<Value> {
  select(state: { values: Readonly<Record<string, unknown>> }): Value;
  get(): Value;
  /** Shows at once. Resolves with whether it also reached the disk. */
  set(value: Value): Promise<boolean>;
}

/** A draft or preference that stays on this phone, survives a restart, and is erased with the patient's other data. */
export function localValue<Value>(key: string, schema: z.ZodMiniType<Value>, initial: Value): LocalValue<Value> {
  let checked: { raw: unknown; value: Value } = { raw: undefined, value: initial };
  const select: LocalValue<Value>['select'] = ({ values }) => {
    const raw = values[key];
    if (raw !== checked.raw) checked = { raw, value: schema.safeParse(raw).success ? (raw as Value) : initial };
    return checked.value;
  };
  return {
    select,
    get: () => select(localValuesStore.getState()),
    set(value) {
      localValuesStore.setState(({ values }) => ({ values: { ...values, [key]: value } }));
      return saveDocument('local', key, value).then(
        () => true,
        () => false,
      );
    },
  };
}

export async function loadLocalValues() {
  const documents = await loadShelf('local');
  localValuesStore.setState({
    values: Object.fromEntries(documents('', z.unknown()).map(({ key, data }) => [key, data])),
  });
}

export const forgetLocalValues = () => localValuesStore.setState({ values: {} });
