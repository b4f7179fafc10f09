import { z } from 'zod';
import { createNotificationHandler } from './createNotificationHandler.js';
import { refreshSubscription } from './refreshSubscription.js';
import { verifyPurchase } from './verifyPurchase.js';
import { emptyBodySchema } from '../http/schemas.js';

/** A signed transaction or a Play token. It cannot be `.` or `..`, as it is used in a URL path. */
const proofTokenSchema = z.string().regex(/^\w\S*$/);

export const subscriptionRoutes = [
  {
    name: 'verifyPurchase',
    access: 'account',
    schema: z.strictObject({ store: z.enum(['apple', 'google']), token: proofTokenSchema }),
    handle: verifyPurchase,
  },
  {
    name: 'refreshSubscription',
    access: 'account',
    schema: emptyBodySchema,
    handle: refreshSubscription,
  },
  {
    name: 'appStoreNotification',
    access: 'public',
    schema: z.object({ signedPayload: z.string() }),
    handle: createNotificationHandler('apple'),
  },
  {
    name: 'playNotification',
    access: 'public',
    schema: z.object({ message: z.object({ data: z.base64() }) }),
    handle: createNotificationHandler('google'),
  },
];
