import i18next from './index';

/** Words for a failed call: the app's own for a call that got no answer, else the server's. */
export const errorText = error => {
  const key = `common.errors.${error.code}`;
  if (i18next.exists(key)) {
    return i18next.t(key);
  }
  return error.status ? error.message : i18next.t('common.errors.unexpected');
};
