export interface SharedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also if the user cancels. */
  share(files: readonly SharedFile[]): Promise<void>;
}
