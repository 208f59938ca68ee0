/** What a fake provider needs to know about where it runs. */
export interface FakeSettings {
  /** For state that outlasts a restart. */
  dataDirectory: string;
  /** The base URL of the fakes' own pages, as the app reaches it. */
  providersUrl: string;
  /** The base URL for webhooks. */
  functionsUrl: string;
}
