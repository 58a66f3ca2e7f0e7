import { createAccountFunctions } from './account/accountFunctions';
import { createAuthFunctions, type AuthServices } from './auth/authFunctions';
import { createBillingFunctions } from './billing/billingFunctions';
import type { BillingServices } from './billing/redeemPurchase';
import { createCreditFunctions } from './credits/creditFunctions';
import type { ServerContext } from './runtime/serverContext';
import type { TutorModels } from './tutor/model/types';
import { createTutorFunctions } from './tutor/tutorFunctions';

/** Everything that touches a vendor or a store. */
export type Services = AuthServices & BillingServices & TutorModels;

/**
 * Defines every function. `createServices` runs on first use, because the Firebase CLI loads this
 * module to list its functions before any configuration or secret is available.
 */
export function createFunctions(context: ServerContext, createServices: () => Services) {
  let services: Services | undefined;
  const getServices = () => (services ??= createServices());

  return {
    ...createAuthFunctions(context, getServices),
    ...createAccountFunctions(context),
    ...createBillingFunctions(context, getServices),
    ...createCreditFunctions(context),
    ...createTutorFunctions(context, getServices),
  };
}
