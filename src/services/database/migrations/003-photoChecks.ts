export const PHOTO_CHECKS = `
  ALTER TABLE photos ADD COLUMN timeReference TEXT;
  ALTER TABLE photos ADD COLUMN wrongClockAt INTEGER;
  ALTER TABLE photos ADD COLUMN jobLine TEXT;
  ALTER TABLE photos ADD COLUMN fingerprint TEXT;
  CREATE INDEX photosWithoutFingerprint ON photos (fingerprint, state, createdAt) WHERE fingerprint IS NULL;
  ALTER TABLE syncRecords ADD COLUMN upload TEXT;
`;
