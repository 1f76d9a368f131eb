import type { Unsubscribe } from '../interfaces/subscription.interface';

/** Covers the queue entries and the connection state. Every other topic is a collection path or a listener key. */
export const SYNC_TOPIC = 'sync';

/** Tells subscribers that the data behind a topic has changed. */
export class ChangeEmitter {
  private readonly handlersByTopic = new Map<string, Set<() => void>>();
  private readonly versionByTopic = new Map<string, number>();

  subscribe(topic: string, handler: () => void): Unsubscribe {
    const handlers = this.handlersByTopic.get(topic) ?? new Set();
    this.handlersByTopic.set(topic, handlers.add(handler));
    return () => {
      handlers.delete(handler);
    };
  }

  emit(...topics: string[]): void {
    const distinctTopics = new Set(topics);
    // Every version changes first, because a handler may read any of the topics.
    for (const topic of distinctTopics) {
      this.versionByTopic.set(topic, this.getVersion(topic) + 1);
    }
    for (const topic of distinctTopics) {
      this.handlersByTopic.get(topic)?.forEach(handler => handler());
    }
  }

  /** Returns a number that changes whenever the topic does, for use as a cache key. */
  getVersion(topic: string): number {
    return this.versionByTopic.get(topic) ?? 0;
  }
}
