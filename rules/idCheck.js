import { ageOn } from './age.js';
import { isSameName } from './names.js';

/**
 * Compares an ID with the account it should belong to. An ID is good through its expiry date.
 * Each test is written as what must hold, so that a missing figure fails it.
 */
export function checkId({ account, id, today, minimumAge }) {
  const age = ageOn(id.dob, today);
  const passes = {
    under_age: age >= minimumAge,
    id_expired: id.expiresOn >= today,
    different_person:
      id.dob === account.dob && isSameName(account.legalName, id.name),
  };
  return { age, failures: Object.keys(passes).filter(code => !passes[code]) };
}
