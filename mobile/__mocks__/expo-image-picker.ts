import { hardware } from '../test/support/hardware';

// Like the real picker, it may give 0 for a size that the system does not tell it.
const result = (uri) =>
  uri ? { canceled: false, assets: [{ uri, width: 0, height: 0 }] } : { canceled: true, assets: null };

export const requestCameraPermissionsAsync = async () => ({ granted: hardware.camera.granted });

export const launchCameraAsync = async () => result(await hardware.camera.picture);

export const launchImageLibraryAsync = async () => result(hardware.gallery.picture);

export async function getPendingResultAsync() {
  const { pending } = hardware.camera;
  hardware.camera.pending = null;
  return pending && result(pending);
}
