import { describe, test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';
import { sample } from '../support/oddValues.js';
import { createSite } from '../support/site.js';
import { BUSY, DATABASES, gatherCrowd } from './crowd.js';

// A kill comes a moment after some answer, so that it lands anywhere in the next transactions.
const KILLS = sample(
  fc.record({ answers: fc.integer({ min: 1, max: 20 }), delayMs: fc.nat(15) }),
  50,
);

describe(
  'killed with SIGKILL 50 times under load',
  { concurrency: true },
  () => {
    for (const [name, postgres] of Object.entries(DATABASES)) {
      test(`${name} has every acknowledged reservation, none doubled, and stock adds up`, async t => {
        const site = await createSite(t, { postgres, env: BUSY });
        const crowd = await gatherCrowd(site);
        for (const { answers, delayMs } of KILLS) {
          const server = await site.serve();
          let count = 0;
          const failures = await crowd.rush(server, () => {
            if ((count += 1) === answers) {
              setTimeout(() => server.kill('SIGKILL'), delayMs);
            }
          });
          expect(failures).toEqual(new Set(['no answer']));
          await server.ended;
        }
        t.diagnostic(
          `${await crowd.expectNothingLost(await site.serve())} reservations`,
        );
      });
    }
  },
);
