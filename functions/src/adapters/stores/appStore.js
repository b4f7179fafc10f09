import {
  AutoRenewStatus,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { HTTP_STATUS } from '../../domain/ApiError.js';
import { fetchVendorApi } from '../fetchVendorApi.js';
import { signAppleJwt } from '../signAppleJwt.js';

function getRenewalState(status, { autoRenewStatus }) {
  if ([Status.BILLING_GRACE_PERIOD, Status.BILLING_RETRY].includes(status)) return 'paymentFailed';
  return status === Status.ACTIVE && autoRenewStatus === AutoRenewStatus.ON
    ? 'renewing'
    : 'cancelled';
}

function convertSubscription(status, transaction, renewalInfo) {
  const expiryByStatus = {
    [Status.ACTIVE]: transaction.expiresDate,
    [Status.BILLING_GRACE_PERIOD]: renewalInfo.gracePeriodExpiresDate,
  };
  return {
    expiresAtMs: expiryByStatus[status] ?? 0,
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    renewalState: getRenewalState(status, renewalInfo),
    accountToken: transaction.appAccountToken?.toLowerCase(),
  };
}

function getPurchaseId({ environment, originalTransactionId }) {
  return `${environment}:${originalTransactionId}`;
}

/** @returns {import('./purchaseVerifier.js').StoreClient} */
export function createAppStore({
  apiUrls,
  bundleId,
  appAppleId,
  rootCertificate,
  checksRevocation,
  issuerId,
  signingKey,
}) {
  const verifiers = Object.fromEntries(
    Object.keys(apiUrls).map((environment) => [
      environment,
      new SignedDataVerifier(
        [rootCertificate],
        checksRevocation,
        environment,
        bundleId,
        appAppleId,
      ),
    ]),
  );

  /** A payload never selects its environment, as the library skips the signature for Xcode's. */
  async function verifyInAnyEnvironment(verifyPayload) {
    for (const verifier of Object.values(verifiers)) {
      try {
        return await verifyPayload(verifier);
      } catch (error) {
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
      }
    }
    return undefined;
  }

  async function verifyProof(signedTransaction) {
    const transaction = await verifyInAnyEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    return transaction && getPurchaseId(transaction);
  }

  async function fetchSubscription(environment, transactionId) {
    const claims = { iss: issuerId, aud: 'appstoreconnect-v1', bid: bundleId };
    const url = `${apiUrls[environment]}/inApps/v1/subscriptions/${transactionId}`;
    const response = await fetchVendorApi(url, {
      headers: { Authorization: `Bearer ${await signAppleJwt(claims, signingKey)}` },
      missingStatuses: [HTTP_STATUS.notFound],
    });
    return (await response?.json())?.data
      .flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === transactionId);
  }

  return {
    verifyProof,

    async verifyNotification({ signedPayload }) {
      const notification = await verifyInAnyEnvironment((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (!notification) return null;

      const signedTransaction = notification.data?.signedTransactionInfo;
      return { purchaseId: signedTransaction && (await verifyProof(signedTransaction)) };
    },

    async fetchPurchase(purchaseId) {
      const [environment, transactionId] = purchaseId.split(':');
      const subscription = await fetchSubscription(environment, transactionId);
      if (!subscription) return null;

      const verifier = verifiers[environment];
      return convertSubscription(
        subscription.status,
        await verifier.verifyAndDecodeTransaction(subscription.signedTransactionInfo),
        await verifier.verifyAndDecodeRenewalInfo(subscription.signedRenewalInfo),
      );
    },
  };
}
