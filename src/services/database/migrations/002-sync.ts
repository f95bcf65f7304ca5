// Triggers mark each local edit as pending in the edit's own transaction, so no service can forget to.

const isLocalEdit = `NOT EXISTS (SELECT 1 FROM settings WHERE key = 'adopting')`;

const editedAgain = `edit = edit + 1, editedAt = NEW.updatedAt, failure = NULL,
  state = iif(state IN ('conflict', 'gone'), state, 'pending')`;

const ownedByJob = (kind: string) => `
  INSERT INTO syncRecords (kind, id, jobId, accountId, editedAt)
    SELECT '${kind}', NEW.id, NEW.jobId, accountId, NEW.updatedAt FROM syncRecords WHERE kind = 'job' AND id = NEW.jobId
    ON CONFLICT (kind, id) DO UPDATE SET ${editedAgain}, contentEdited = 1;`;

// The one profile follows whichever account it is edited under.
const profileEdited = `
  DELETE FROM syncRecords WHERE kind = 'profile' AND accountId <> (SELECT id FROM syncingAccount);
  UPDATE syncRecords SET ${editedAgain}, contentEdited = 1 WHERE kind = 'profile';
  INSERT INTO syncRecords (kind, id, accountId, editedAt)
    SELECT 'profile', NEW.id, id, NEW.updatedAt FROM syncingAccount WHERE true ON CONFLICT DO NOTHING;`;

const showSyncState = `
  UPDATE jobs SET syncState = (
    SELECT CASE
      WHEN max(kind = 'job' AND state = 'gone') THEN 'localOnly'
      WHEN max(state = 'conflict') THEN 'conflict'
      WHEN max(state IN ('pending', 'refused') OR needsFiles) THEN 'pending'
      ELSE 'synced' END
    FROM syncRecords WHERE jobId = NEW.jobId
  ) WHERE id = NEW.jobId;`;

export const SYNC = `
  CREATE TABLE syncRecords (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    jobId TEXT,
    accountId TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    edit INTEGER NOT NULL DEFAULT 1,
    editedAt INTEGER NOT NULL,
    contentEdited INTEGER NOT NULL DEFAULT 1,
    revision INTEGER,
    version INTEGER,
    needsFiles INTEGER NOT NULL DEFAULT 0,
    failure TEXT,
    PRIMARY KEY (id, kind)
  );
  CREATE INDEX syncRecordsByState ON syncRecords (accountId, state, needsFiles);
  CREATE INDEX syncRecordsOfJob ON syncRecords (jobId);
  CREATE INDEX syncRecordsByRevision ON syncRecords (revision);

  CREATE TABLE versions (
    id TEXT PRIMARY KEY,
    recordId TEXT NOT NULL,
    jobId TEXT REFERENCES jobs (id) ON DELETE CASCADE,
    reason TEXT NOT NULL,
    content TEXT NOT NULL,
    keptAt INTEGER NOT NULL
  );
  CREATE INDEX versionsOfJob ON versions (jobId);

  CREATE TABLE links (id TEXT PRIMARY KEY, jobId TEXT NOT NULL, data TEXT NOT NULL, revision INTEGER);
  CREATE INDEX linksOfJob ON links (jobId);
  CREATE INDEX linksByRevision ON links (revision);
  CREATE TABLE payments (id TEXT PRIMARY KEY, jobId TEXT NOT NULL, data TEXT NOT NULL, revision INTEGER);
  CREATE INDEX paymentsOfJob ON payments (jobId);
  CREATE INDEX paymentsByRevision ON payments (revision);

  CREATE TABLE publishes (
    jobId TEXT PRIMARY KEY REFERENCES jobs (id) ON DELETE CASCADE,
    accountId TEXT NOT NULL,
    reportId TEXT NOT NULL,
    expiresInDays INTEGER,
    failure TEXT
  );
  CREATE TABLE revocations (linkId TEXT PRIMARY KEY, accountId TEXT NOT NULL);

  CREATE VIEW syncingAccount AS SELECT value ->> '$.account.userId' AS id FROM settings
    WHERE key = 'session' AND value ->> '$.account.proExpiresAt' IS NOT NULL;

  CREATE TRIGGER jobCreated AFTER INSERT ON jobs WHEN NEW.isNew BEGIN
    INSERT INTO syncRecords (kind, id, jobId, accountId, editedAt)
      SELECT 'job', NEW.id, NEW.id, id, NEW.updatedAt FROM syncingAccount;
  END;
  CREATE TRIGGER jobEdited AFTER UPDATE OF updatedAt ON jobs WHEN ${isLocalEdit} BEGIN
    UPDATE syncRecords SET ${editedAgain}, contentEdited = contentEdited OR NEW.status = OLD.status
      WHERE kind = 'job' AND id = NEW.id;
  END;
  CREATE TRIGGER jobDeleted AFTER UPDATE OF deletedAt ON jobs WHEN NEW.deletedAt IS NOT NULL BEGIN
    DELETE FROM publishes WHERE jobId = NEW.id;
  END;
  CREATE TRIGGER jobPurged AFTER DELETE ON jobs BEGIN
    DELETE FROM links WHERE jobId = OLD.id;
    DELETE FROM payments WHERE jobId = OLD.id;
  END;

  CREATE TRIGGER photoEdited AFTER UPDATE OF updatedAt ON photos WHEN NEW.state = 'ready' AND ${isLocalEdit}
    BEGIN ${ownedByJob('photo')} END;
  CREATE TRIGGER photoPurged AFTER DELETE ON photos BEGIN DELETE FROM versions WHERE jobId = OLD.jobId AND recordId = OLD.id; END;
  CREATE TRIGGER reportCreated AFTER INSERT ON reports WHEN ${isLocalEdit} BEGIN ${ownedByJob('report')} END;
  CREATE TRIGGER reportEdited AFTER UPDATE OF updatedAt ON reports WHEN ${isLocalEdit} BEGIN ${ownedByJob('report')} END;
  CREATE TRIGGER profileCreated AFTER INSERT ON profiles WHEN ${isLocalEdit} BEGIN ${profileEdited} END;
  CREATE TRIGGER profileEdited AFTER UPDATE OF updatedAt ON profiles WHEN ${isLocalEdit} BEGIN ${profileEdited} END;

  CREATE TRIGGER syncBegun AFTER INSERT ON syncRecords BEGIN ${showSyncState} END;
  CREATE TRIGGER syncMoved AFTER UPDATE OF state, needsFiles ON syncRecords
    WHEN NEW.kind = 'job' OR NEW.state <> OLD.state OR NEW.needsFiles <> OLD.needsFiles BEGIN ${showSyncState} END;
`;
