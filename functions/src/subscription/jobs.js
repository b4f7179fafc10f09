export const subscriptionJobs = [
  {
    // Play refunds a purchase that is not acknowledged within three days, so this is a retried task.
    name: 'acknowledgePurchase',
    run: ({ purchaseVerifier }, { store, purchaseId }) =>
      purchaseVerifier[store].acknowledgePurchase(purchaseId),
  },
];
