import type { Services } from '@/services/types';

/** Owns stores and other long-lived objects, each created on first use and disposed together. */
abstract class Scope {
  isDisposed = false;
  private readonly instances = new Map<unknown, unknown>();
  private readonly cleanUps: (() => void)[] = [];

  /** Returns this scope's one instance of what `create` creates. */
  getInstance<Instance>(create: (scope: this) => Instance): Instance {
    if (!this.instances.has(create)) this.instances.set(create, create(this));
    return this.instances.get(create) as Instance;
  }

  onDispose(cleanUp: () => void): void {
    this.cleanUps.push(cleanUp);
  }

  dispose(): void {
    this.isDisposed = true;
    for (const cleanUp of this.cleanUps.splice(0).reverse()) cleanUp();
  }
}

/** Lives as long as the app. */
export class AppScope extends Scope {
  readonly services: Services;

  constructor(services: Services) {
    super();
    this.services = services;
  }
}

/** Lives from sign-in to sign-out, so that no state of one account reaches the next. */
export class AccountScope extends Scope {
  readonly app: AppScope;
  readonly userId: string;

  constructor(app: AppScope, userId: string) {
    super();
    this.app = app;
    this.userId = userId;
  }
}
