export interface SharedFile {
  uri: string;
  /** On a phone, also the name of the file at `uri`. */
  name: string;
  mimeType: string;
}

/** Settles when the share sheet returns. Only a browser can tell that nothing was sent, with a `CancelledError`. */
export type OpenShareSheet = (file: SharedFile) => Promise<void>;
