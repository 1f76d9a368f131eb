/** The subset of React Native's `Linking` that the app uses. */
export interface ExternalLinks {
  /** Rejects if no installed app handles `url`. */
  openURL(url: string): Promise<unknown>;
  canOpenURL(url: string): Promise<boolean>;
  /** Opens the app's page in the device settings. */
  openSettings(): Promise<void>;
}
