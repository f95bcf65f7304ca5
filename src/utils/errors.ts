import { causesOf } from '@/core/errorTrace';
import { logError } from './log';

/** An error whose message was written for the user. */
export class UserError extends Error {}

/** The user called the work off, so there is nothing to tell them. */
export class CancelledError extends Error {}

export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

/** For the parts that a browser fetches after the first screen. */
export function throwLoadError(cause: unknown): never {
  throw new UserError('Part of the app has not loaded. Check your connection.', { cause });
}

const DISK_FULL = /ENOSPC|SQLITE_FULL|disk is full|no space left|enough space|out of space|quota/i;

/** One sentence for the user about anything that was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  const chain = causesOf(error);
  if (chain.some((link) => DISK_FULL.test(String(link)))) {
    return 'This device’s storage is full. Free some space, then try again.';
  }
  const root = chain.at(-1);
  return root instanceof Error ? root.message : String(root);
}

/** Logs an error that is about to be shown, and gives its sentence for the user. */
export function logAndDescribe(action: string, error: unknown): string {
  logError(action, error);
  return errorMessage(error);
}
