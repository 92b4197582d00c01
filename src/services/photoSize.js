// Small enough to upload quickly, large enough for a license's barcode to read.
export const PHOTO_MAX_SIDE = 2000;
export const PHOTO_QUALITY = 0.85;
