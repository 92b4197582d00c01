import { z } from 'zod';

// Some keypads offer only a comma. Before three digits it could mark thousands, so that is refused.
const DECIMAL = /^(\d+\.?\d*|\.\d+|\d*,\d{1,2})$/;

function readNumber(typed) {
  const digits = typed.trim();
  if (digits === '') {
    return null;
  }
  return DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

/** A number's `schema`, for a text field. An empty field is null. */
export const typedNumber = schema => z.preprocess(readNumber, schema);
