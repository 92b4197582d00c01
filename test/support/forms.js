import sharp from 'sharp';

/** A small photo with no barcode, for tests that do not look at the picture. */
export const plainPhoto = (background = 'gray') =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function formOf(parts) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (Buffer.isBuffer(value)) {
      form.append(
        name,
        new Blob([value], { type: 'image/jpeg' }),
        `${name}.jpg`,
      );
    } else if (value !== undefined) {
      form.append(name, value);
    }
  }
  return form;
}
