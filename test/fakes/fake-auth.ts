import type { AuthClient } from '../../src/core/interfaces/auth-client.interface';

/** Accepts any password. The user id is the part of the e-mail address before the `@`. */
export class FakeAuth implements AuthClient {
  private userId: string | null = null;
  private readonly handlers = new Set<(userId: string | null) => void>();

  async signIn(email: string) {
    this.setUserId(email.split('@')[0]);
    return this.userId;
  }

  async signOut() {
    this.setUserId(null);
  }

  async sendPasswordReset() {}

  async getUserId() {
    return this.userId;
  }

  onUserChange(handler: (userId: string | null) => void) {
    this.handlers.add(handler);
    handler(this.userId);
    return () => void this.handlers.delete(handler);
  }

  private setUserId(userId: string | null) {
    this.userId = userId;
    this.handlers.forEach(handler => handler(userId));
  }
}
