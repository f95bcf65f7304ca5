export const JOBS = `
  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    clientName TEXT NOT NULL DEFAULT '',
    clientPhone TEXT NOT NULL DEFAULT '',
    clientEmail TEXT NOT NULL DEFAULT '',
    address TEXT NOT NULL DEFAULT '',
    notes TEXT NOT NULL DEFAULT '',
    amountDue INTEGER,
    amountDraft TEXT,
    currency TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'draft',
    syncState TEXT NOT NULL DEFAULT 'localOnly',
    searchText TEXT NOT NULL DEFAULT '',
    isNew INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  );
  -- Holds all that the list filters on, so that a search reads no row that it does not show.
  CREATE INDEX jobsListed ON jobs (deletedAt, createdAt DESC, id, status, searchText);
  CREATE INDEX jobsNew ON jobs (isNew) WHERE isNew = 1;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    phase TEXT NOT NULL,
    localUri TEXT NOT NULL,
    remoteKey TEXT,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    failure TEXT,
    source TEXT NOT NULL,
    takenAt INTEGER,
    localTime TEXT,
    offsetMinutes INTEGER,
    dateFormat TEXT NOT NULL,
    lat REAL,
    lng REAL,
    accuracyM REAL,
    fixAgeMs INTEGER,
    noGpsReason TEXT,
    caption TEXT NOT NULL DEFAULT '',
    "order" INTEGER NOT NULL,
    width INTEGER NOT NULL DEFAULT 0,
    height INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  );
  CREATE INDEX photosOfJob ON photos (jobId, deletedAt, phase, "order", state);
  CREATE INDEX photosByState ON photos (state, createdAt);
  CREATE INDEX photosDeleted ON photos (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    pdfUri TEXT NOT NULL,
    remoteKey TEXT,
    generatedAt INTEGER NOT NULL,
    photoIds TEXT NOT NULL,
    profileSnapshot TEXT NOT NULL,
    snapshot TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  );
  CREATE INDEX reportsOfJob ON reports (jobId, generatedAt);
  CREATE INDEX reportsDeleted ON reports (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL DEFAULT '',
    logoUri TEXT,
    phone TEXT NOT NULL DEFAULT '',
    email TEXT NOT NULL DEFAULT '',
    website TEXT NOT NULL DEFAULT '',
    licenceNo TEXT NOT NULL DEFAULT '',
    paymentInstructions TEXT NOT NULL DEFAULT '',
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `;
