import { nanoid } from '@reduxjs/toolkit';
import { getStoredState } from 'redux-persist';
import { api } from '../api/client';
import { ApiError, isUnanswered } from '../api/errors';
import { jobsQuery } from '../api/jobs';
import { selectClockOffset } from './clock';
import { SAVED_AT } from './createStore';
import { saveNow } from './lifecycle';
import {
  entryQueued,
  entryReferred,
  entryRejected,
  entryRemoved,
  isWaiting,
  selectOutbox,
} from './outbox';
import { selectUser } from './session';

const WORTH_REPEATING = [401, 408, 429];

const isFinal = ({ status }) =>
  status >= 400 && status < 500 && !WORTH_REPEATING.includes(status);

/** Stamps a report with the time, and resolves to whether it reached the disk. */
export const queueReport = (job, outcome) => async (dispatch, getState) => {
  const driverId = selectUser(getState()).id;
  const now = Date.now() + selectClockOffset(getState());
  const entry = {
    id: nanoid(),
    reservationId: job.id,
    code: job.code,
    state: 'waiting',
    report: { ...outcome, happenedAt: new Date(now).toISOString() },
  };
  dispatch(entryQueued({ driverId, entry }));
  await dispatch(saveNow());
  // redux-persist says nothing of a failed write, so the entry is read back.
  const saved = await getStoredState(SAVED_AT).catch(() => null);
  const isIn = entries => entries?.some(({ id }) => id === entry.id);
  return isIn(saved?.outbox?.[driverId]) || !isIn(selectOutbox(getState()));
};

async function post({ id, reservationId, report }) {
  const answer = await api.post(`/reservations/${reservationId}/door-reports`, {
    ...report,
    reportId: id,
  });
  // A Wi-Fi sign-in page answers 200 too.
  if (typeof answer?.sentToReviewer !== 'boolean') {
    throw new ApiError({ code: 'offline', message: 'Not our server.' });
  }
  return answer;
}

async function sendWaiting(dispatch, getState, { queryClient }) {
  const driverId = selectUser(getState())?.id;
  const heldUp = new Set();
  const next = () =>
    selectUser(getState())?.id === driverId &&
    selectOutbox(getState()).find(
      entry => isWaiting(entry) && !heldUp.has(entry.reservationId),
    );
  let hasChanged = false;

  for (let entry = next(); entry; entry = next()) {
    const which = { driverId, id: entry.id };
    try {
      const { sentToReviewer } = await post(entry);
      // A list that was read before the report would reopen its job.
      await queryClient.cancelQueries(jobsQuery);
      dispatch(sentToReviewer ? entryReferred(which) : entryRemoved(which));
      hasChanged = true;
    } catch (error) {
      if (isFinal(error)) {
        dispatch(entryRejected({ ...which, message: error.message }));
        hasChanged = true;
      } else if (isUnanswered(error)) {
        break;
      } else {
        // A fault with one job must not hold up the others.
        heldUp.add(entry.reservationId);
      }
    }
  }
  if (hasChanged) {
    await dispatch(saveNow());
    await queryClient.invalidateQueries(jobsQuery);
  }
}

let lastRun = Promise.resolve();

/** Sends what is waiting, oldest first, one run at a time. The server ignores a repeat. */
export const sendReports = () => (dispatch, getState, services) => {
  const run = () => sendWaiting(dispatch, getState, services);
  lastRun = lastRun.then(run, run);
  return lastRun;
};
