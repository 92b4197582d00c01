// The browser's notifications. Reminders are timers, so they need an open page.
const shown = new Map();
const timers = new Map();
let reportTap;

/** Rejects in a browser that lets no page show notifications. */
export const show = async ({ id, title, body, kind, reservationId }) => {
  if (Notification.permission !== 'granted') {
    return;
  }
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    reportTap(reservationId ? { kind, reservationId } : { kind });
  };
  shown.set(id, notification);
};

export const schedule = async (notification, at) => {
  const remind = () => show(notification).catch(() => cancel(notification.id));
  timers.set(notification.id, setTimeout(remind, at - Date.now()));
};

export const cancel = async id => {
  clearTimeout(timers.get(id));
  timers.delete(id);
  shown.get(id)?.close();
  shown.delete(id);
};

export const cancelAll = () =>
  Promise.all([...timers.keys(), ...shown.keys()].map(cancel));

export const requestPermission = async () => Notification.requestPermission();

export const watchTaps = onTap => {
  reportTap = onTap;
};
