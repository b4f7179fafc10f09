/**
 * Sends the proof in `billingState`, if it has one, to the server, whose response updates the cached
 * user. Resolves to `billingState`.
 *
 * @param {import('@/services/billing').BillingState | null} billingState
 */
export async function verifyBillingState(session, billingState) {
  if (billingState?.proof) await session.callRoute('verifyPurchase', billingState.proof);
  return billingState;
}
