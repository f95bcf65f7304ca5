/** The first is the default. Each is also a date-fns pattern. */
export const DATE_FORMATS = ['yyyy-MM-dd', 'dd/MM/yyyy', 'MM/dd/yyyy'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export const PHOTO_SOURCES = ['camera', 'library'] as const;

export const NO_GPS_REASONS = [
  'permissionDenied',
  'servicesOff',
  'approximateOnly',
  'searching',
  'tooOld',
  'tooWeak',
  'mocked',
] as const;
export type NoGpsReason = (typeof NO_GPS_REASONS)[number];

export interface StampTime {
  /** Epoch milliseconds. Null for an import whose file gives no time or no offset. */
  takenAt: number | null;
  /** The clock as it read where the photo was taken: `2027-01-06T14:03:27`. */
  localTime: string | null;
  offsetMinutes: number | null;
}

export interface StampPlace {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  /** How long before the tap the fix was made. */
  fixAgeMs: number | null;
  /** Why a camera shot has no position. Null for an import. */
  noGpsReason: NoGpsReason | null;
}

/** Everything that a stamp says. Frozen when the photo is taken or imported, and never changed. */
export interface StampFacts extends StampTime, StampPlace {
  source: (typeof PHOTO_SOURCES)[number];
  dateFormat: DateFormat;
}

export const NO_TIME: StampTime = { takenAt: null, localTime: null, offsetMinutes: null };

export const NO_PLACE: StampPlace = {
  lat: null,
  lng: null,
  accuracyM: null,
  fixAgeMs: null,
  noGpsReason: null,
};

export const isOnEarth = (lat: number, lng: number): boolean => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
