import i18next from 'i18next';

let queue = [];
let lastId = 0;
const listeners = new Set();

const setQueue = next => {
  queue = next;
  listeners.forEach(listener => listener());
};

const ask = dialog =>
  new Promise(resolve => {
    lastId += 1;
    setQueue([...queue, { ...dialog, id: lastId, resolve }]);
  });

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }`. Resolves to true or false. */
export const confirm = async dialog => (await ask(dialog)) === true;

/** Asks the question at an i18n `key`, before something that cannot be undone. */
export const confirmLoss = (key, values) =>
  confirm({
    ...i18next.t(key, { ...values, returnObjects: true }),
    destructive: true,
  });

/** Offers `{ title, message, options: [{ value, label, description, icon }], value }`. Resolves to a value, or undefined. */
export const choose = dialog => ask(dialog);

export const currentDialog = () => queue[0];

export const watchDialogs = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const settleDialog = (dialog, answer) => {
  setQueue(queue.filter(waiting => waiting !== dialog));
  dialog.resolve(answer);
};

export const dismissDialogs = () =>
  queue.forEach(dialog => settleDialog(dialog));
