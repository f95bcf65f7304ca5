import type { Database } from '../database/database';
import type { FileStore } from '../device/files.types';

/** One device's data. Every service takes it as its first argument. */
export interface Store {
  database: Database;
  files: FileStore;
  now(): number;
  newId(): string;
}
