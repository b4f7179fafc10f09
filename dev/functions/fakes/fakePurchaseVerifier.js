/** Accepts the proofs of the fake BillingService, whose token is the purchase as JSON. */
export function createFakePurchaseVerifier() {
  return { verifyProof: async ({ token }) => JSON.parse(token) };
}
