/** Each method rejects when no installed app can handle the link. */
export interface LinkOpener {
  /** Hands the URL to the browser, dialer or mail app. */
  openExternally(url: string): Promise<void>;
  /** Shows a web page in a browser sheet inside the app. */
  openInApp(url: string): Promise<void>;
  openMap(address: string): Promise<void>;
}
