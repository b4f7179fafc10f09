import { z } from 'zod';
import { verifyPurchase } from './verifyPurchase.js';

export const subscriptionRoutes = [
  {
    name: 'verifyPurchase',
    access: 'account',
    schema: z.strictObject({ store: z.enum(['apple', 'google']), token: z.string().min(1) }),
    handle: verifyPurchase,
  },
];
