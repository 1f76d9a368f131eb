import type { Unsubscribe } from './subscription.interface';

export interface Connectivity {
  /** False when the system reports no network, or a network that does not reach the internet. */
  isOnline(): boolean;
  onChange(handler: () => void): Unsubscribe;
}
