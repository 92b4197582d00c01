import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { transact } from './database.js';
import { lockSchema } from './dialects.js';
import { readMeta, writeMeta } from './meta.js';
import { createVault } from './vault.js';

const GIVE_UP =
  'If it is lost, "dispensary-delivery forget-encrypted-data" gives up the ID images and card numbers to keep the rest.';

export const keyFileIn = dataDir => join(dataDir, 'encryption.key');

function readKey({ encryptionKey, dataDir }) {
  if (encryptionKey) {
    return encryptionKey;
  }
  const file = keyFileIn(dataDir);
  return existsSync(file) ? readFileSync(file, 'utf8').trim() : null;
}

function makeKey({ dataDir }) {
  const key = randomBytes(32).toString('hex');
  writeFileSync(keyFileIn(dataDir), `${key}\n`, { mode: 0o600, flush: true });
  return key;
}

const checkValueOf = vault => vault.fingerprint('key check', '');

/** Binds the database to the configured key, or to a new one when there is none. */
export async function adoptKey(trx, settings) {
  const vault = createVault(readKey(settings) ?? makeKey(settings));
  await writeMeta(trx, 'keyCheck', checkValueOf(vault));
  return vault;
}

/** Refuses any key but the one this database was first opened with. */
export const openVault = (db, settings) =>
  transact(db, async trx => {
    await lockSchema(trx);
    const expected = await readMeta(trx, 'keyCheck');
    if (!expected) {
      return adoptKey(trx, settings);
    }
    const key = readKey(settings);
    if (!key) {
      throw new Error(
        `The encryption key is missing. Set ENCRYPTION_KEY or put back ${keyFileIn(settings.dataDir)}. ${GIVE_UP}`,
      );
    }
    const vault = createVault(key);
    if (checkValueOf(vault) !== expected) {
      throw new Error(
        `The encryption key is not the one this database was made with. Set the right ENCRYPTION_KEY. ${GIVE_UP}`,
      );
    }
    return vault;
  });
