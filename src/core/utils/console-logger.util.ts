import type { Logger } from '../interfaces/logger.interface';

export const consoleLogger: Logger = {
  logError: (message, cause) => console.error(message, cause),
};
