import { randomUUID } from 'node:crypto';
import { hardware } from '../test/support/hardware';
import { sharp } from '../test/support/pictures';

export const SaveFormat = { JPEG: 'jpeg' };

function manipulate(uri) {
  const image = sharp(hardware.files.get(uri)).rotate();
  const context = {
    resize(size) {
      image.resize(size);
      return context;
    },
    async renderAsync() {
      const { data, info } = await image.jpeg().toBuffer({ resolveWithObject: true });
      const saved = {
        uri: `file:///cache/ImageManipulator/${randomUUID()}.jpg`,
        width: info.width,
        height: info.height,
      };
      return {
        ...saved,
        async saveAsync() {
          hardware.files.set(saved.uri, data);
          return saved;
        },
      };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
