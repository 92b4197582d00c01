import { latestNotificationId, presentNotification } from './index.js';

// PostgreSQL can commit a lower id after a higher one, so each poll looks back this many polls.
const LOOK_BACK_POLLS = 12;

const topicOf = userId => `users:${userId}`;

/** Sends each notification once to its user's sockets in this process, whichever process wrote it. */
export function createRelay({ db, hub }) {
  const sent = new Set();
  const floors = [];

  function send(row) {
    if (floors.length > 0) {
      if (sent.has(row.id)) {
        return;
      }
      sent.add(row.id);
    }
    hub.broadcast(
      topicOf(row.userId),
      'notification',
      presentNotification(row),
    );
  }

  async function poll() {
    if (floors.length === 0) {
      floors.push(await latestNotificationId(db));
    }
    const recent = await db
      .selectFrom('notifications')
      .select(['id', 'userId'])
      .where('id', '>', floors[0])
      .orderBy('id')
      .execute();
    const unsent = recent.filter(({ id }) => !sent.has(id));
    const wanted = [];
    for (const { id, userId } of unsent) {
      if (hub.hasListeners(topicOf(userId))) {
        wanted.push(id);
      } else {
        sent.add(id);
      }
    }
    if (wanted.length > 0) {
      const rows = await db
        .selectFrom('notifications')
        .selectAll()
        .where('id', 'in', wanted.slice(0, 1000))
        .orderBy('id')
        .execute();
      rows.forEach(send);
    }
    floors.push(recent.at(-1)?.id ?? floors.at(-1));
    if (floors.length > LOOK_BACK_POLLS) {
      floors.shift();
    }
    sent.forEach(id => id <= floors[0] && sent.delete(id));
  }

  return { send, poll };
}
