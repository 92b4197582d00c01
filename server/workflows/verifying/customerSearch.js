import { sql } from 'kysely';
import { z } from 'zod';
import { foldText } from '../../../rules/searchText.js';
import {
  idSubmissions,
  medicalCards,
} from '../../modules/verification/index.js';
import { PAGE_SIZE, pageOf, readCursor } from '../../platform/paging.js';
import {
  cardSchema,
  customerSchema,
  presentCard,
  presentCustomer,
  presentSubmission,
  submissionSchema,
} from './presenting.js';

export const foundCustomerSchema = customerSchema.extend({
  idSubmission: submissionSchema.nullable(),
  medicalCard: cardSchema.nullable(),
});

const contains = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

const approvedOwners = (db, table) =>
  db.selectFrom(table).select('userId').where('status', '=', 'approved');

function matchingUsers(db, query, afterId = '') {
  const words = foldText(query).split(' ').filter(Boolean);
  const named = approvedOwners(db, 'idSubmissions').where(eb =>
    words.length > 0
      ? eb.and(words.map(word => contains('searchName', word)))
      : eb.lit(false),
  );
  return db
    .selectFrom('users')
    .selectAll()
    .where('closedAt', 'is', null)
    .where('id', '>', afterId)
    .where(eb =>
      eb.or([
        eb('verifyStatus', '=', 'approved'),
        eb('id', 'in', approvedOwners(db, 'medicalCards')),
      ]),
    )
    .where(eb =>
      eb.or([contains('email', query.toLowerCase()), eb('id', 'in', named)]),
    )
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
}

/** Customers with an approved ID or card, by part of their email or of the name on their ID. */
export async function searchCustomers(context, { q, cursor }) {
  const { db } = context;
  const page = pageOf(
    await matchingUsers(db, q, readCursor(cursor, z.uuid())),
    user => user.id,
  );
  const ids = page.items.map(user => user.id);
  const submissions = await idSubmissions.approvedAmong(db, ids);
  const cards = await medicalCards.approvedAmong(db, ids);
  const items = page.items.map(user => {
    const [submission, card] = [submissions, cards].map(rows =>
      rows.find(row => row.userId === user.id),
    );
    return {
      ...presentCustomer(user),
      idSubmission: submission ? presentSubmission(submission) : null,
      medicalCard: card ? presentCard(context, card) : null,
    };
  });
  return { ...page, items };
}
