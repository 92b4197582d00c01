import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays } from '../../../rules/calendar.js';
import {
  FIRST_REMINDER_DAYS,
  reminderDue,
} from '../../../rules/expiryReminders.js';
import { lockUser } from '../../modules/accounts/index.js';
import { notify } from '../../modules/notifications/index.js';
import { transact } from '../../platform/database.js';
import { cardExpiring, idExpiring } from './messages.js';

function expiring(db, today) {
  const soon = column => eb =>
    eb.between(column, today, addDays(today, FIRST_REMINDER_DAYS));
  return Promise.all([
    db
      .selectFrom('users')
      .select(['id as userId', 'idExpiresOn as expiresOn'])
      .where('verifyStatus', '=', 'approved')
      .where(soon('idExpiresOn'))
      .execute(),
    db
      .selectFrom('medicalCards')
      .select(['userId', 'expiresOn'])
      .where('status', '=', 'approved')
      .where(soon('expiresOn'))
      .execute(),
  ]);
}

async function remind(context, today, rows, messageFor) {
  for (const { userId, expiresOn } of rows) {
    const message = messageFor(expiresOn);
    const onceKey = [
      message.kind,
      userId,
      expiresOn,
      reminderDue(expiresOn, today),
    ].join(':');
    await transact(context.db, async trx => {
      const customer = await lockUser(trx, userId);
      if (customer && !customer.closedAt) {
        await notify(trx, context, customer, { ...message, onceKey });
      }
    });
    // SQLite's queries never wait, so requests get their turn only here.
    await nextTurn();
  }
}

export async function sendExpiryReminders(context) {
  const today = context.clock.today();
  const [ids, cards] = await expiring(context.db, today);
  await remind(context, today, ids, idExpiring);
  await remind(context, today, cards, cardExpiring);
}
