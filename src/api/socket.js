import { focusManager, onlineManager } from '@tanstack/react-query';
import { Socket } from 'phoenix';
import { apiUrl } from '../services/apiAddress';
import { backoffMs } from './backoff';
import { api } from './client';

let socket = null;
let stopWaking = [];
const topics = new Map();

function join(name, topic) {
  const tell = call => [...topic.listeners].forEach(call);
  let hasJoined = false;
  const channel = socket.channel(name);
  channel.onMessage = (event, payload) => {
    tell(listener => listener.events?.[event]?.(payload));
    return payload;
  };
  const drop = () => {
    topic.isLive = false;
    tell(listener => listener.onLiveChange?.(false));
  };
  channel.onError(drop);
  channel
    .join()
    .receive('error', drop)
    .receive('ok', reply => {
      const isRejoin = hasJoined;
      hasJoined = true;
      topic.isLive = true;
      tell(listener => listener.onLiveChange?.(true));
      tell(listener => listener.onJoin?.(reply, isRejoin));
    });
  topic.channel = channel;
}

/**
 * Listens to a topic, which is joined once however many listen. A listener is
 * `{ events: { name(payload) }, onJoin(reply, isRejoin), onLiveChange(isLive) }`,
 * each part optional. The server replays nothing, so refetch on a rejoin.
 * Returns a function that stops listening.
 */
export function listenTo(name, listener) {
  if (!topics.has(name)) {
    topics.set(name, { listeners: new Set(), channel: null, isLive: false });
  }
  const topic = topics.get(name);
  topic.listeners.add(listener);
  listener.onLiveChange?.(topic.isLive);
  if (socket && !topic.channel) {
    join(name, topic);
  }
  return () => {
    topic.listeners.delete(listener);
    if (topic.listeners.size === 0 && topics.get(name) === topic) {
      topics.delete(name);
      topic.channel?.leave();
    }
  };
}

export function openSocket(token) {
  closeSocket();
  const opened = new Socket(`${apiUrl.replace(/^http/, 'ws')}/socket`, {
    authToken: token,
    reconnectAfterMs: backoffMs,
    rejoinAfterMs: backoffMs,
  });
  socket = opened;

  // A WebSocket hides why it was refused. An HTTP call tells: a 401 ends the
  // session, and this socket with it, and no answer means offline.
  opened.onClose(() => {
    if (socket === opened && onlineManager.isOnline()) {
      api.get('/me').catch(() => {});
    }
  });

  // After sleep or a change of network, a dead connection still looks open.
  const reconnectIf = isBack => {
    if (isBack) {
      opened.disconnect();
      opened.connect();
    }
  };
  stopWaking = [focusManager, onlineManager].map(manager =>
    manager.subscribe(reconnectIf),
  );
  opened.connect();
}

export function closeSocket() {
  const closing = socket;
  socket = null;
  stopWaking.splice(0).forEach(stop => stop());
  topics.forEach(topic => topic.channel?.leave());
  topics.clear();
  closing?.disconnect();
}
