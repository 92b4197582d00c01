import { medicalCards } from './documents.js';

export { expiringCards, expiringIds, findApprovedUsers } from './approved.js';
export {
  eraseVerification,
  forgetSealedDocuments,
  idSubmissions,
  isInUse,
  medicalCards,
} from './documents.js';
export { createImageReader } from './imageReader.js';
export {
  approvedIdPhoto,
  moveImages,
  purgeImages,
  saveImages,
  viewImage,
} from './images.js';
export {
  barcodeColumns,
  barcodeOf,
  findLicenseHolders,
  findNumberHolders,
  licenseHashOf,
  registryHashOf,
  registryNumberOf,
} from './numbers.js';
export { readUpload, reencodePhotos, uploadHashOf } from './uploads.js';

/** A customer's cards of any status, newest first. */
export const reviewedCards = medicalCards.ofUser;
