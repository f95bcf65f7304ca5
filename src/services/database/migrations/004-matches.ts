export const MATCHES = `
  ALTER TABLE photos ADD COLUMN beforeId TEXT;
  ALTER TABLE jobs ADD COLUMN repeatedCaptions TEXT NOT NULL DEFAULT '[]';
`;
