// Well above what the app's picker sends (2,000 pixels, about 1 MB), and above a phone's original.
export const MAX_PHOTO_MB = 12;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
export const MAX_PHOTO_MEGAPIXELS = 50;
