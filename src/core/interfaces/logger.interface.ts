export interface Logger {
  logError(message: string, cause?: unknown): void;
}
