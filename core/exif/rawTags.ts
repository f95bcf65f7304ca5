/** Tags by the reader's names, each with a value of whatever shape the file gave it. */
export type RawTags = Record<string, { id?: number; value?: unknown; description?: unknown } | undefined>;

export function rawText(value: unknown): string {
  const [first]: unknown[] = [value].flat();
  return typeof first === 'string' ? first.trim() : '';
}

export function rawNumbers(value: unknown): number[] {
  return [value].flat(2).filter((item): item is number => typeof item === 'number');
}
