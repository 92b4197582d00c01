import { openContext } from '../context.js';
import { readSettings } from '../platform/settings.js';

/** Wraps a command's action, which gets an open context and then the command's own arguments. */
export const withContext =
  action =>
  async (...args) => {
    const context = await openContext(readSettings(process.env));
    try {
      await action(context, ...args);
    } finally {
      await context.close();
    }
  };
