import { deliversTo, distanceKm } from '../../../rules/deliveryArea.js';
import { isLicensedOn } from '../../../rules/licensing.js';
import { readClock } from '../../../rules/localTime.js';
import {
  bookableSlots,
  firstBookableSlot,
} from '../../modules/dispensaries/index.js';
import { fullSlots } from '../../modules/reservations/slotBookings.js';
import { isoOf } from '../../platform/clock.js';
import { found } from '../../platform/refusal.js';
import { readyDetails } from './storeDetails.js';

const [LIST_START, LIST_END, COMMA, STORE_END] = [
  '{"items":[',
  '],"next":null}',
  ',',
  '}',
].map(text => Buffer.from(text));

const compareNames = new Intl.Collator('en-US').compare;

const takesReservations = store =>
  store.hours !== null &&
  store.deliveryRadiusKm > 0 &&
  store.menuRefreshedAt !== null;

const presentSlot = slot => ({ ...slot, start: isoOf(slot.start) });

function nextSlotOf(context, store, isFull) {
  const slot =
    takesReservations(store) &&
    firstBookableSlot(context, store, ({ start }) => !isFull(store.id, start));
  return slot
    ? {
        ...presentSlot(slot),
        startLabel: readClock(context.profile.timeZone, slot.start).timeLabel,
      }
    : null;
}

function locate(store, position) {
  return position.lat === undefined
    ? { store, distanceKm: null, deliversToYou: null }
    : {
        store,
        distanceKm: distanceKm(store, position),
        deliversToYou: deliversTo(store, position),
      };
}

// Only the few members that follow the clock or the customer are written anew.
function storeChunks(context, { store, ...fromPosition }, isFull) {
  const now = context.clock.now();
  const { members, openSpans } = readyDetails(context, store);
  const live = JSON.stringify({
    ...fromPosition,
    openNow: openSpans.some(({ start, end }) => start <= now && now < end),
    takesReservations: takesReservations(store),
    nextSlot: nextSlotOf(context, store, isFull),
    menuRefreshedAt: isoOf(store.menuRefreshedAt),
  });
  return [Buffer.from(live.slice(0, -1)), COMMA, members, STORE_END];
}

async function licensedStores({ catalog, clock }) {
  const today = clock.today();
  return (await catalog.stores()).filter(store => isLicensedOn(store, today));
}

const withId = (stores, id) => stores.find(store => store.id === id);

/** Every licensed store as JSON bytes: nearest first, then by name. */
export async function storeListJson(context, position) {
  const stores = await licensedStores(context);
  const isFull = await fullSlots(context.db, context.clock.now());
  const chunks = stores
    .map(store => locate(store, position))
    .sort(
      (a, b) =>
        a.distanceKm - b.distanceKm ||
        compareNames(a.store.name, b.store.name) ||
        compareNames(a.store.licenseNumber, b.store.licenseNumber),
    )
    .flatMap(located => [COMMA, ...storeChunks(context, located, isFull)]);
  return Buffer.concat([LIST_START, ...chunks.slice(1), LIST_END]);
}

export async function storeJson(context, id, position) {
  const store = found(withId(await licensedStores(context), id), 'store');
  const isFull = await fullSlots(context.db, context.clock.now(), id);
  return Buffer.concat(storeChunks(context, locate(store, position), isFull));
}

/** A store that has lost its license has no slots, but its orders may still ask. */
export async function listSlots(context, id, { includeFull }) {
  const store = found(withId(await context.catalog.stores(), id), 'store');
  if (!takesReservations(store)) {
    return [];
  }
  const isFull = await fullSlots(context.db, context.clock.now(), id);
  return bookableSlots(context, store)
    .map(slot => ({ ...presentSlot(slot), full: isFull(id, slot.start) }))
    .filter(slot => includeFull || !slot.full);
}
