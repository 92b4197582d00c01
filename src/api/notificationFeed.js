import { api } from './client';
import { listenTo } from './socket';

/**
 * Calls `onNotification` once for each of a user's notifications, in order,
 * whether it came live or was missed. `lastSeen` is `{ read(), write(id) }` and
 * reads null after a sign-in. Returns a function that stops.
 */
export function followNotifications({
  userId,
  lastSeen,
  onNotification,
  onRejoin,
}) {
  let newestId = 0;
  let hasGap = false;
  let isCatchingUp = false;
  let isStopped = false;

  function accept(notification) {
    if (!isStopped && notification.id > lastSeen.read()) {
      lastSeen.write(notification.id);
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
      newestId = latestId ?? 0;
      if (lastSeen.read() === null) {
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
        } else if (lastSeen.read() !== null) {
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
