import '../../dev/functions/setEmulatorEnvironment.js';
import { randomUUID } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';

/**
 * A database that no other Jest worker uses. In the emulator, a query inside a transaction locks
 * that collection for every user, so workers that shared a database would time each other out.
 */
export const isolatedFirestore = new Firestore({ projectId: `demo-${randomUUID().slice(0, 8)}` });
