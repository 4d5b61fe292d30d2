import { hardware } from './hardware';

export const sharp = globalThis.node.require('sharp');

/** Puts a real JPEG on the phone, and gives its uri, for `hardware.camera.picture` or `hardware.gallery.picture`. */
export async function placePicture({ width = 2400, height = 1600 } = {}) {
  const uri = `file:///cache/ImagePicker/picture-${hardware.files.size}.jpg`;
  const canvas = { create: { width, height, channels: 3, background: '#c9a876' } };
  hardware.files.set(uri, await sharp(canvas).jpeg().toBuffer());
  return uri;
}
