import sharp from 'sharp';

/**
 * A JPEG as a camera writes it: grainy, and tagged with a make and a position.
 * `turned` adds the tag that says to show it a quarter turn clockwise.
 */
export const cameraJpeg = ({ width, height, turned = false }) =>
  sharp({
    create: {
      width: 160,
      height: 120,
      channels: 3,
      background: 'green',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .resize(width, height, { fit: 'fill' })
    .withExif({ IFD0: { Make: 'Test camera' }, IFD3: { GPSLatitude: '30/1 16/1 0/1' } })
    .withMetadata({ orientation: turned ? 6 : 1 })
    .jpeg({ quality: 90 })
    .toBuffer();

const DEFINE_QUANTISATION_TABLE = Buffer.from([0xff, 0xdb]);

/** A JPEG's brightness table, which the quality setting alone decides. */
export function quantisationOf(jpeg) {
  const start = jpeg.indexOf(DEFINE_QUANTISATION_TABLE) + 5;
  return [...jpeg.subarray(start, start + 64)];
}

export const quantisationAt = async (quality) =>
  quantisationOf(
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
      .jpeg({ quality })
      .toBuffer(),
  );
