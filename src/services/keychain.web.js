// A browser has no keychain, so the token stays in this origin's storage.
const KEY = 'sessionToken';

export const readToken = async () => localStorage.getItem(KEY);

export const saveToken = async token => localStorage.setItem(KEY, token);

export const clearToken = async () => localStorage.removeItem(KEY);
