import type { NetworkMode } from '../../../dev/fakes/fake-network';

export const REQUEST_FAULTS = [
  'lose-response',
  'delay-response',
  'delay-request',
  'duplicate-request',
] as const;

type RequestFault = (typeof REQUEST_FAULTS)[number];

/** The link between the phone and the server. What it has delayed outlives the app's process. */
export class FaultyNetwork {
  mode: NetworkMode = 'online';
  /** The fault of each coming request, in order. */
  requestFaults: (RequestFault | null)[] = [];
  areSnapshotsDelayed = false;
  private readonly delayedDeliveries: (() => void)[] = [];
  private readonly snapshotDeliveries: (() => void)[] = [];

  async sendRequest<TResult>(send: () => Promise<TResult>): Promise<TResult> {
    if (this.mode === 'offline') {
      throw new Error('The network is offline');
    }
    const sendWithoutResponse = () => Promise.allSettled([send()]);
    const fault =
      this.mode === 'stalled' ? 'delay-request' : this.requestFaults.shift();
    switch (fault) {
      case 'lose-response':
        await sendWithoutResponse();
        throw new Error('The connection was reset');
      case 'delay-response':
        return send().finally(
          () =>
            new Promise<void>(resolve => this.delayedDeliveries.push(resolve)),
        );
      case 'delay-request':
        this.delayedDeliveries.push(sendWithoutResponse);
        return new Promise(() => {});
      case 'duplicate-request':
        this.delayedDeliveries.push(sendWithoutResponse);
        return send();
      default:
        return send();
    }
  }

  /** Delivers one delayed request or response, not necessarily the oldest. */
  deliverDelayedMessage(index: number) {
    const deliveries = this.delayedDeliveries;
    deliveries.splice(index % deliveries.length, 1)[0]?.();
  }

  /** The listeners share one stream, so snapshots arrive late but never out of order. */
  sendSnapshot(deliver: () => void) {
    this.snapshotDeliveries.push(deliver);
    void Promise.resolve().then(() => this.deliverDueSnapshots());
  }

  deliverNextSnapshot() {
    this.snapshotDeliveries.shift()?.();
  }

  deliverDueSnapshots() {
    if (this.mode === 'online' && !this.areSnapshotsDelayed) {
      this.snapshotDeliveries.splice(0).forEach(deliver => deliver());
    }
  }

  clearFaults() {
    this.requestFaults = [];
    this.areSnapshotsDelayed = false;
  }

  deliverAllDelayedMessages() {
    this.delayedDeliveries.splice(0).forEach(deliver => deliver());
  }
}
