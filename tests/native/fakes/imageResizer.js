// After ImageResizer.mm (with this project's patch), ImageResizer.java and ImageResizerModule.java.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { disk } from './disk.js';

const android = Platform.OS === 'android';

export const resizer = {
  /** Makes the JPEG encoder fail, which Android does not notice. */
  encoderFails: false,
  reset() {
    resizer.encoderFails = false;
  },
};

function write(path, bytes) {
  const hasRoom = disk.takeSpace();
  if (android) {
    fs.writeFileSync(path, hasRoom ? bytes : bytes.subarray(0, bytes.length / 2));
    if (!hasRoom) throw new Error('write failed: ENOSPC (No space left on device)');
  } else {
    if (!hasRoom || bytes.length === 0) throw new Error("Can't save the image.");
    fs.writeFileSync(path, bytes);
  }
}

export const imageResizerModule = {
  async createResizedImage(
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    rotation,
    outputPath,
    keepMeta,
  ) {
    const image = sharp(fs.readFileSync(uri.replace('file://', '')));
    // Android reads the orientation through a content resolver, which needs a scheme.
    if (!android || uri.startsWith('file://')) image.autoOrient();
    if (keepMeta) image.keepExif();
    const { data, info } = await image
      .rotate(rotation)
      .resize(width, height, {
        fit: { contain: 'inside', cover: 'outside', stretch: 'fill' }[mode],
        withoutEnlargement: onlyScaleDown,
      })
      // Both platforms cut the quality to a whole number; sharp's lowest is 1.
      .toFormat(format.toLowerCase(), { quality: Math.max(1, Math.trunc(quality)) })
      .toBuffer({ resolveWithObject: true });

    const bytes = resizer.encoderFails ? Buffer.alloc(0) : data;
    const path = join(outputPath ?? disk.cache, `${randomUUID()}.${android ? format : 'jpg'}`);
    write(path, bytes);
    return {
      path,
      uri: `file://${path}`,
      name: basename(path),
      size: bytes.length,
      width: info.width,
      height: info.height,
    };
  },
};
