export interface SharedFile {
  uri: string;
  /** On a phone, also the name of the file at `uri`. */
  name: string;
  mimeType: string;
}

/** Resolves when the share sheet returns, whether or not anything was sent. */
export type OpenShareSheet = (file: SharedFile) => Promise<void>;
