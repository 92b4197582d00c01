import { z } from 'zod';
import { notificationSettings } from '../../../rules/schemas/accounts.js';
import { instant } from '../../../rules/schemas/common.js';
import { CUSTOMER_TYPES } from '../../../rules/vocabulary.js';
import { ANY_USER } from '../../platform/access.js';

export const userSchema = z.strictObject({
  id: z.string(),
  email: z.string(),
  role: z.enum(ANY_USER),
  legalName: z.string(),
  dob: z.string().nullable(),
  phone: z.string().nullable(),
  customerType: z.enum(CUSTOMER_TYPES).nullable(),
  registryNumber: z
    .string()
    .nullable()
    .describe('Masked, since the phone saves this record.'),
  gaveRegistryNumber: z.boolean(),
  verifyStatus: z.enum(['none', 'pending', 'approved', 'rejected']),
  rejectReason: z.string().nullable(),
  idExpiresOn: z.string().nullable(),
  notificationSettings,
  createdAt: instant,
});

export const signedInSchema = z.strictObject({
  token: z.string(),
  user: userSchema,
});
