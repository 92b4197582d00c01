import { openOrdersOf } from '../../modules/reservations/index.js';
import {
  idSubmissions,
  medicalCards,
  viewImage,
} from '../../modules/verification/index.js';
import { found } from '../../platform/refusal.js';

// A driver needs one thing: the front of the approved ID of someone they are delivering to.
const mayView = async (db, viewer, submission, side) =>
  viewer.role === 'reviewer' ||
  (side === 'front' &&
    submission.status === 'approved' &&
    (await openOrdersOf(db, submission.userId)).some(
      order => order.driverId === viewer.id,
    ));

export async function viewIdPhoto(context, viewer, id, side) {
  const submission = await idSubmissions.find(context.db, id);
  const allowed =
    submission && (await mayView(context.db, viewer, submission, side));
  return found(
    allowed && (await viewImage(context, submission, side, viewer)),
    'photo',
  );
}

export async function viewCardPhoto(context, reviewer, id) {
  const card = await medicalCards.find(context.db, id);
  return found(
    card && (await viewImage(context, card, 'photo', reviewer)),
    'photo',
  );
}
