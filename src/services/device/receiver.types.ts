import type { Fix } from '@/core/stamp/fix';

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
  mocked?: boolean;
}

export interface Receiver {
  /** Resolves to the function that stops it. `onEnded` means that no more fixes will come. */
  watch(onFix: (fix: Fix) => void, onEnded: (error: unknown) => void): Promise<() => void>;
  freshFix(): Promise<Fix>;
}

export const toFix = ({ coords, timestamp, mocked = false }: Position): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  timestamp,
  mocked,
});
