import { randomUUID } from 'node:crypto';
import { MAX_ADDRESSES } from '../../../rules/schemas/addresses.js';
import { transact } from '../../platform/database.js';
import { preparedOne } from '../../platform/prepared.js';
import { found, Refusal } from '../../platform/refusal.js';
import { locate } from './locate.js';

const DEFAULT_LABEL = 'Home';

export const findAddress = preparedOne((db, userId, id) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId),
);

/** The default first, then the newest. */
export const listAddresses = (db, userId) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

export const markAddressChecked = (trx, id) =>
  trx
    .updateTable('addresses')
    .set({ unchecked: 0 })
    .where('id', '=', id)
    .execute();

export const eraseAddresses = (trx, userId) =>
  trx.deleteFrom('addresses').where('userId', '=', userId).execute();

export const presentAddress = ({
  state,
  createdAt,
  isDefault,
  unchecked,
  ...address
}) => ({
  ...address,
  isDefault: isDefault === 1,
  unchecked: unchecked === 1,
});

// The update changes nothing. It takes the customer's lock, so that the cap and
// the one default hold, and no address is saved behind the account's deletion.
const changeAddresses = ({ db }, userId, work) =>
  transact(db, async trx => {
    const owner = await trx
      .updateTable('users')
      .set(eb => ({ revision: eb.ref('revision') }))
      .where('id', '=', userId)
      .where('closedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    found(owner, 'account');
    return work(trx);
  });

const makeDefault = (trx, userId, id) =>
  trx
    .updateTable('addresses')
    .set(eb => ({
      isDefault: eb.case().when('id', '=', id).then(1).else(0).end(),
    }))
    .where('userId', '=', userId)
    .execute();

/** Saves a listed or an unlisted address and returns its row. The first is the default. */
export async function saveAddress(context, userId, body) {
  const { unit, ...position } = await locate(context, body);
  const id = randomUUID();
  return changeAddresses(context, userId, async trx => {
    const { length: count } = await listAddresses(trx, userId);
    if (count >= MAX_ADDRESSES) {
      throw new Refusal(
        422,
        'too_many_addresses',
        `You can save ${MAX_ADDRESSES} addresses. Delete one to add another.`,
      );
    }
    await trx
      .insertInto('addresses')
      .values({
        ...position,
        id,
        userId,
        label: body.label ?? DEFAULT_LABEL,
        unit: body.unit || unit,
        instructions: body.instructions || null,
        isDefault: 0,
        createdAt: context.clock.now(),
      })
      .execute();
    if (body.isDefault || count === 0) {
      await makeDefault(trx, userId, id);
    }
    return findAddress(trx, userId, id);
  });
}

export const editAddress = (context, userId, id, changes) =>
  changeAddresses(context, userId, async trx => {
    const address = found(await findAddress(trx, userId, id), 'address');
    const { label, unit, instructions } = { ...address, ...changes };
    await trx
      .updateTable('addresses')
      .set({ label, unit: unit || null, instructions: instructions || null })
      .where('id', '=', id)
      .execute();
    if (changes.isDefault) {
      await makeDefault(trx, userId, id);
    }
    return findAddress(trx, userId, id);
  });

/** Reservations keep their own copy of an address, so nothing else changes. */
export const deleteAddress = (context, userId, id) =>
  changeAddresses(context, userId, async trx => {
    found(await findAddress(trx, userId, id), 'address');
    await trx.deleteFrom('addresses').where('id', '=', id).execute();
    const [next] = await listAddresses(trx, userId);
    if (next) {
      await makeDefault(trx, userId, next.id);
    }
  });
