import type { AppLifecycle } from './appLifecycle';
import type { AudioServices } from './audio/types';
import type { Backend } from './backend/types';
import type { BillingService } from './billing/types';
import type { Connectivity } from './connectivity';
import type { Display } from './display';

/** Everything that touches a device, a store or a vendor. An entry point hands it to `createApp`. */
export interface Services extends AudioServices {
  appLifecycle: AppLifecycle;
  backend: Backend;
  billing: BillingService;
  connectivity: Connectivity;
  display: Display;
  createUuid: () => string;
  legalUrls: { terms: string; privacy: string };
}
