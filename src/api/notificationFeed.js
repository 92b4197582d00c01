import { api } from './client';
import { listenTo } from './socket';

/**
 * Calls `onNotification` once for each of a user's notifications,
 * whether it came live or was missed. `lastSeen` is `{ read(), write(id) }` and
 * reads null after a sign-in. Returns a function that stops.
 */
export function followNotifications({
  userId,
  lastSeen,
  onNotification,
  onRejoin,
}) {
  // With several server processes, a lower id can come after a higher one.
  const accepted = new Set();
  let floor = lastSeen.read();
  let newestId = 0;
  let hasGap = false;
  let isCatchingUp = false;
  let isStopped = false;

  function accept(notification) {
    const { id } = notification;
    if (!isStopped && floor !== null && id > floor && !accepted.has(id)) {
      accepted.add(id);
      lastSeen.write(Math.max(id, lastSeen.read()));
      onNotification(notification);
    }
  }

  async function catchUp() {
    if (isCatchingUp) {
      return;
    }
    isCatchingUp = true;
    try {
      while (hasGap && !isStopped) {
        const newestWhenAsked = newestId;
        const { items, next } = await api.get('/notifications', {
          params: { after: lastSeen.read() },
        });
        items.forEach(accept);
        hasGap = Boolean(next) || newestId > newestWhenAsked;
      }
    } catch {
      // The gap stays open, and the next join or notification tries again.
    } finally {
      isCatchingUp = false;
    }
  }

  const stopListening = listenTo(`users:${userId}`, {
    onJoin({ latestId }, isRejoin) {
      newestId = latestId;
      if (floor === null) {
        floor = latestId;
        lastSeen.write(newestId);
      } else if (newestId > lastSeen.read()) {
        hasGap = true;
        catchUp();
      }
      if (isRejoin) {
        onRejoin();
      }
    },
    events: {
      notification(notification) {
        newestId = Math.max(newestId, notification.id);
        if (hasGap) {
          catchUp();
        } else {
          accept(notification);
        }
      },
    },
  });

  return () => {
    isStopped = true;
    stopListening();
  };
}
