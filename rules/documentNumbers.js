const SHOWN = 4;

/** A license or registry number without the case, spaces and dashes that people type differently. */
export const plainNumber = number =>
  number
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2015]/g, '');

/** The last four characters, and never more than half of the number. */
export function numberEnding(number) {
  const shown = Math.min(SHOWN, Math.floor(number.length / 2));
  return number.slice(number.length - shown);
}

export const maskNumber = number => `••••${numberEnding(number)}`;
