import { z } from 'zod';
import {
  addressDetailsSchema,
  newAddressSchema,
} from '../../../rules/schemas/addresses.js';
import { ANY_USER } from '../../platform/access.js';
import { emptyResponse, idParams } from '../../platform/http.js';
import { listOf, wholeList } from '../../platform/paging.js';
import {
  deleteAddress,
  editAddress,
  listAddresses,
  presentAddress,
  saveAddress,
} from './addresses.js';
import { searchPlaces } from './search.js';
import { searchAreas } from './zipAreas.js';

const degrees = limit => z.coerce.number().min(-limit).max(limit).optional();

const placeQuery = z.object({
  q: z.string().max(200).default(''),
  lat: degrees(90),
  lng: degrees(180),
  areas: z.enum(['true', 'false']).optional(),
});

const place = z.object({
  placeId: z.string(),
  kind: z.enum(['address', 'area']),
  line: z.string(),
  lat: z.number(),
  lng: z.number(),
  unit: z.string().nullable(),
});

const address = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  line: z.string(),
  unit: z.string().nullable(),
  instructions: z.string().nullable(),
  zip: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  placeId: z.string().nullable(),
  isDefault: z.boolean(),
  unchecked: z.boolean(),
});

const forCustomers = schema => ({ config: { access: ['customer'] }, schema });

export function placeRoutes(app, context) {
  app.get(
    '/places',
    {
      config: { access: ANY_USER },
      schema: {
        summary:
          'Addresses that fit what was typed, and on request towns and ZIPs',
        querystring: placeQuery,
        response: { 200: listOf(place) },
      },
    },
    async ({ query: { q, lat, lng, areas } }) => {
      const near =
        lat !== undefined && lng !== undefined ? { lat, lng } : undefined;
      return wholeList([
        ...(areas === 'true' ? await searchAreas(context, q) : []),
        ...(await searchPlaces(context, q, near)),
      ]);
    },
  );

  app.get(
    '/addresses',
    forCustomers({
      summary: 'Your saved addresses, the default first',
      response: { 200: listOf(address) },
    }),
    async ({ user }) =>
      wholeList((await listAddresses(context.db, user.id)).map(presentAddress)),
  );

  app.post(
    '/addresses',
    forCustomers({
      summary: 'Save an address',
      body: newAddressSchema,
      response: { 201: address },
    }),
    async ({ user, body }, reply) => {
      const saved = await saveAddress(context, user.id, body);
      reply.code(201);
      return presentAddress(saved);
    },
  );

  app.patch(
    '/addresses/:id',
    forCustomers({
      summary:
        "Change an address's label, unit or instructions, or make it the default",
      params: idParams,
      body: addressDetailsSchema,
      response: { 200: address },
    }),
    async ({ user, params, body }) =>
      presentAddress(await editAddress(context, user.id, params.id, body)),
  );

  app.delete(
    '/addresses/:id',
    forCustomers({
      summary: 'Delete an address',
      params: idParams,
      response: { 200: emptyResponse },
    }),
    async ({ user, params }) => {
      await deleteAddress(context, user.id, params.id);
      return {};
    },
  );
}
