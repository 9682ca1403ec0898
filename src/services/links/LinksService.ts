export interface LinksService {
  /** Resolves with whether another app opened `url`. Never rejects. */
  openUrl: (url: string) => Promise<boolean>;
}
