import i18next from './index';

// A sentence holds dots and colons, and may quote what someone typed.
const WHOLE_SENTENCE = {
  ns: 'messages',
  keySeparator: false,
  nsSeparator: false,
  skipInterpolation: true,
};

/**
 * Words for a sentence from rules/schemas or the server. The English is its own
 * key, so it is written once, and another language lists it under `messages`.
 */
export const messageText = sentence => i18next.t(sentence, WHOLE_SENTENCE);
