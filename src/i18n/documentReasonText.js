import {
  CARD_REJECTION_REASONS,
  ID_REJECTION_REASONS,
} from '../../rules/idReview.js';
import i18next from './index';

const READY = [...ID_REJECTION_REASONS, ...CARD_REJECTION_REASONS];

/** Why an ID or card was refused: a ready reason in words, or the reviewer's own text. */
export const documentReasonText = reason =>
  READY.includes(reason)
    ? i18next.t(`identity.reasons.${reason}`)
    : (reason ?? i18next.t('identity.reasons.unstated'));
