import { syncPurchase } from './syncPurchase.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';

/** Returns the route handler for the notifications of `store`, which repeats any that fail. */
export function createNotificationHandler(store) {
  return async (dependencies, { body, request, now }) => {
    const storeClient = dependencies.purchaseVerifier[store];
    const notification = await storeClient.verifyNotification(body, request.get('Authorization'));
    if (!notification) {
      const message = `The notification is not signed by store "${store}" for this app`;
      throw new ApiError(HTTP_STATUS.unauthorized, 'unauthenticated', message);
    }

    const { purchaseId } = notification;
    if (purchaseId) await syncPurchase(dependencies, { store, purchaseId, now });
  };
}
