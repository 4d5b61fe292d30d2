import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { LIMITS } from '@miplan/domain/limits';

export type PhotoPick =
  | { outcome: 'picked'; uri: string }
  | { outcome: 'cancelled' }
  /** The camera was denied, or there is none: offer the gallery. */
  | { outcome: 'noCamera' }
  | { outcome: 'unreadable' }
  | { outcome: 'tooManyPixels' };

const ONE_PICTURE: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

/** An upright JPEG with no metadata, no larger than `edgePx` and never enlarged. */
export async function shrinkPhoto(uri: string, edgePx: number): Promise<PhotoPick> {
  try {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    const { width, height } = image;
    if (width * height > LIMITS.picturePixels) return { outcome: 'tooManyPixels' };
    const scale = edgePx / Math.max(width, height);
    if (scale < 1) {
      const side = (pixels: number) => Math.max(1, Math.round(pixels * scale));
      image = await context.resize({ width: side(width), height: side(height) }).renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQuality });
    return { outcome: 'picked', uri: saved.uri };
  } catch {
    return { outcome: 'unreadable' };
  }
}

async function shrinkResult(result: ImagePicker.ImagePickerResult, edgePx: number): Promise<PhotoPick> {
  const asset = result.assets?.[0];
  if (!asset) return { outcome: 'cancelled' };
  if (asset.width * asset.height > LIMITS.picturePixels) return { outcome: 'tooManyPixels' };
  return shrinkPhoto(asset.uri, edgePx);
}

export async function takePhoto(edgePx: number = LIMITS.photoEdgePx): Promise<PhotoPick> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  const result = granted ? await ImagePicker.launchCameraAsync(ONE_PICTURE).catch(() => null) : null;
  return result ? shrinkResult(result, edgePx) : { outcome: 'noCamera' };
}

/** The system's picker needs no permission. */
export async function pickFromGallery(edgePx: number = LIMITS.photoEdgePx): Promise<PhotoPick> {
  const result = await ImagePicker.launchImageLibraryAsync(ONE_PICTURE).catch(() => null);
  return result ? shrinkResult(result, edgePx) : { outcome: 'unreadable' };
}

/** The photo that was being taken when Android ended the app to free memory for the camera. */
export async function recoverPhoto(edgePx: number = LIMITS.photoEdgePx): Promise<PhotoPick> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? shrinkResult(result, edgePx) : { outcome: 'cancelled' };
}
