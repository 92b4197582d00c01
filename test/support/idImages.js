// The back of a fictional ID, with a real barcode, beside the demo's other specimen photos.
import bwipjs from 'bwip-js';
import {
  cardOnTable,
  cardPhoto,
  holderOf,
  idFront,
  selfie,
  text,
  usDate,
} from '../../server/demo/specimens.js';

export { cardPhoto, idFront, selfie };

const digitsOf = date => usDate(date).replaceAll('/', '');

export function licensePayload(person) {
  const { first, last, dob, expiresOn, number } = holderOf(person);
  const subfile = `DL${[
    `DAQ${number}`,
    `DCS${last}`,
    `DAC${first}`,
    'DADNONE',
    `DBB${digitsOf(dob)}`,
    `DBA${digitsOf(expiresOn)}`,
    'DAG1 SAMPLE ST',
    'DAIANYTOWN',
    'DAJCT',
    'DCGUSA',
  ].join('\n')}\r`;
  return `@\n\x1e\rANSI 636006090001DL0031${String(subfile.length).padStart(4, '0')}${subfile}`;
}

/** The back of a card whose barcode holds `payload`. Null leaves it blank, like a passport. */
export function barcodePhoto(payload, { tilt } = {}) {
  const barcode =
    payload &&
    bwipjs
      .toSVG({
        bcid: 'pdf417',
        text: payload,
        binarytext: true,
        columns: 13,
        eclevel: 5,
      })
      .replace(
        '<svg ',
        '<svg x="120" y="290" width="1360" height="400" preserveAspectRatio="none" ',
      );
  return cardOnTable({
    title: '',
    color: '#22262b',
    tilt,
    face: `${barcode ?? ''}${text(120, 810, 42, '#16202a', 'CLASS D   RESTRICTIONS: NONE')}`,
  });
}

export const idBack = (person, options) =>
  barcodePhoto(licensePayload(person), options);

export async function idPhotos(person) {
  const [front, back, face] = await Promise.all([
    idFront(person),
    idBack(person),
    selfie(),
  ]);
  return { front, back, selfie: face };
}
