import { isReadyReason } from '../../rules/statusMoves.js';
import i18next from './index';

/** A ready refusal or cancel reason in words. Someone's free text stays as it is. */
export const reasonText = reason =>
  isReadyReason(reason) ? i18next.t(`common.reason.${reason}`) : reason;
