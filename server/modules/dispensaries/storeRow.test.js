import { test } from 'node:test';
import { expect } from 'expect';
import { parseStoreRow } from './storeRow.js';

const ROW = {
  name: 'Mill Pond',
  licenseNumber: 'HY-101',
  licenseType: 'hybrid',
  address: '12 Main St, Manchester',
  lat: '41.7759',
  lng: '-72.5215',
};

const read = (field, text) => parseStoreRow({ ...ROW, [field]: text })[field];

for (const [field, value, spellings] of [
  ['licenseType', 'adultUse', ['adultUse', 'Adult-Use Cannabis Only', 'Rec']],
  ['licenseType', 'medical', ['MEDICAL', 'Medical Marijuana Only']],
  ['licenseType', 'hybrid', ['Hybrid Retailer', 'Medical and adult use']],
  [
    'phone',
    '(860) 555-0100',
    ['8605550100', '+1 860.555.0100', '1-860-555-0100'],
  ],
  [
    'phone',
    '(860) 555-0100 x12',
    ['860 555 0100 ext. 12', '(860) 555-0100 x12'],
  ],
  ['website', 'https://millpond.example', ['millpond.example']],
  ['payments', ['cash', 'debit'], ['Debit card & Cash', 'cash/debit']],
  ['payments', ['cash'], ['Cash only']],
  [
    'licenseExpiresOn',
    '2027-06-30',
    ['6/30/2027', '6/30/27', '2027/06/30', '2027-06-30'],
  ],
  ['deliveryRadiusKm', 12.5, ['12.5', '12,5']],
]) {
  test(`${field} reads as ${value} however it is spelled`, () => {
    for (const text of spellings) {
      expect(read(field, text)).toEqual(value);
    }
  });
}

for (const [field, text, cause] of [
  ['name', ' ', 'name is blank'],
  ['name', 'x'.repeat(201), 'is longer than 200 characters'],
  ['licenseNumber', '1.23E+11', 'was rounded by a spreadsheet'],
  ['licenseType', 'cultivator', 'is not medical, adultUse or hybrid'],
  ['phone', '8.61E+09', 'is not a phone number'],
  ['deliveryRadiusKm', '-5', 'is not between 0 and 1000'],
  ['deliveryRadiusKm', '10 miles', 'is not a number'],
  ['slotCapacity', '2.5', 'is not a whole number'],
  ['sat', '9-5', 'sat "9-5" could be morning or evening'],
  ['licenseExpiresOn', '31/12/2027', 'is not a date'],
  ['website', 'ftp://millpond.example', 'is not a web address'],
  ['feedUrl', 'ftp://millpond.example/menu', 'is neither'],
  ['payments', 'cash, credit', 'is not cash, debit or both'],
]) {
  test(`a bad ${field} is refused: ${cause}`, () => {
    expect(() => read(field, text)).toThrow(cause);
  });
}

test('a bad feed header is refused without repeating the secret', () => {
  expect(() => read('feedHeader', 'hunter2')).toThrow(
    /^feedHeader is not a header: write Name: value, or none$/,
  );
});

test('a blank cell clears, except for active and the feed header', () => {
  const record = parseStoreRow({
    ...ROW,
    phone: '',
    active: '',
    feedHeader: '',
  });
  expect(record).toStrictEqual({
    ...ROW,
    lat: 41.7759,
    lng: -72.5215,
    phone: null,
  });
});
