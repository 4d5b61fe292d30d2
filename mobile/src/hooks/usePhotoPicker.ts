import { useState } from 'react';
import { pickFromGallery, takePhoto, type PhotoPick } from '@/device/photos';
import { errorText } from '@/i18n/errorText';
import { showToast } from '@/stores/toast';

export interface PhotoPicking {
  fromCamera(): Promise<void>;
  fromGallery(): Promise<void>;
  /** The camera could not be used, and `NoCameraDialog` offers the gallery. */
  cameraDenied: boolean;
  dismissDenial(): void;
}

/** Gets an upright JPEG no larger than `edgePx`, and says why when it cannot. */
export function usePhotoPicker(onPicked: (uri: string) => void, edgePx?: number): PhotoPicking {
  const [cameraDenied, setCameraDenied] = useState(false);

  async function pick(source: (edgePx?: number) => Promise<PhotoPick>) {
    setCameraDenied(false);
    const result = await source(edgePx);
    if (result.outcome === 'picked') onPicked(result.uri);
    else if (result.outcome === 'noCamera') setCameraDenied(true);
    else if (result.outcome !== 'cancelled') showToast({ text: errorText(result.outcome) });
  }

  return {
    fromCamera: () => pick(takePhoto),
    fromGallery: () => pick(pickFromGallery),
    cameraDenied,
    dismissDenial: () => setCameraDenied(false),
  };
}
