import { createSessions } from './modules/accounts/index.js';
import { createCatalog } from './modules/menus/index.js';
import { createRelay } from './modules/notifications/relay.js';
import { createImageReader } from './modules/verification/index.js';
import { createClock } from './platform/clock.js';
import { openDatabase } from './platform/database.js';
import { shareData, takeData } from './platform/dataLock.js';
import { openVault } from './platform/encryptionKey.js';
import { createHub } from './platform/hub.js';
import { createLog } from './platform/log.js';
import { migrate } from './platform/migrate.js';
import { loadProfile } from './platform/profile.js';
import { createTerritory } from './platform/territory.js';

/**
 * Opens and migrates the database, and builds what routes, jobs and commands share.
 * With `isKeyLost` there is no vault, and no other process may have the data folder open.
 */
export async function openContext(
  settings,
  { now, isKeyLost, log = createLog(settings.logLevel) } = {},
) {
  const profile = loadProfile(settings.profileFile);
  const lockData = isKeyLost ? takeData : shareData;
  const releaseData =
    settings.dataDir && !settings.databaseUrl
      ? lockData(settings.dataDir)
      : () => {};
  const db = await openDatabase(settings, log);
  const context = {
    settings,
    profile,
    log,
    db,
    clock: createClock(profile.timeZone, now),
    hub: createHub(),
  };
  try {
    await migrate(db);
    context.vault = isKeyLost ? null : await openVault(db, settings);
  } catch (error) {
    await db.destroy();
    releaseData();
    throw error;
  }
  context.territory = createTerritory(profile);
  context.sessions = createSessions(context);
  context.catalog = createCatalog(context);
  context.relay = createRelay(context);
  context.imageReader = createImageReader();
  context.close = async () => {
    context.imageReader.close();
    await db.destroy();
    releaseData();
  };
  return context;
}
