export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * The app's files. A `path` is relative and may be stored. A `uri` is what other libraries give and take,
 * and is never stored. A file appears at its path whole or not at all.
 */
export interface FileStore {
  /** Waits until this copy of the app is the only one using the storage. */
  lock(): Promise<void>;
  /** Moves another library's temporary file to `path`. */
  moveIn(uri: string, path: string): Promise<void>;
  write(path: string, bytes: Bytes): Promise<void>;
  writeStream(path: string, stream: ReadableStream<Uint8Array>): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  read(path: string): Promise<Bytes>;
  readBase64(path: string): Promise<string>;
  /** PUTs the file, streamed from where it lies. Rejects only if no answer comes. */
  upload(
    path: string,
    url: string,
    headers: Record<string, string>,
    signal: AbortSignal,
  ): Promise<{ status: number; body: string }>;
  exists(path: string): Promise<boolean>;
  /** Null if there is no such file. */
  uriOf(path: string): Promise<string | null>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** Also removes what a crash left of a write to `path`. Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;

  sizeOfTemporary(uri: string): Promise<number>;
  readTemporary(uri: string): Promise<Bytes>;
  /** Never throws, and does nothing if the file has been moved in. */
  discardTemporary(uri: string): void;
  /** Removes what other libraries left behind. Safe only while none of them is at work. */
  clearTemporary(options?: { shotsToo: true }): Promise<void>;
}
