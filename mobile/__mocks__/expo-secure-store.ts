import { hardware } from '../test/support/hardware';

export const getItemAsync = async (key) => hardware.keychain.get(key) ?? null;

export async function setItemAsync(key, value) {
  hardware.beforeStorage('keychain', key);
  hardware.keychain.set(key, value);
}

export async function deleteItemAsync(key) {
  hardware.beforeStorage('keychain', key);
  hardware.keychain.delete(key);
}
