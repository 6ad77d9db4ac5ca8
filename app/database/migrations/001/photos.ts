export const photos = `
CREATE TABLE photo (
  id TEXT NOT NULL PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
  state TEXT NOT NULL CHECK (state IN ('pending', 'ready')),
  filePath TEXT NOT NULL,
  takenAt INTEGER NOT NULL,
  takenOn TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  timeSource TEXT NOT NULL,
  lat REAL,
  lng REAL,
  accuracyM REAL,
  source TEXT NOT NULL,
  sourceAssetId TEXT,
  filedBy TEXT NOT NULL,
  category TEXT NOT NULL,
  area TEXT,
  note TEXT NOT NULL,
  favorite INTEGER NOT NULL,
  isPrivate INTEGER NOT NULL,
  markup TEXT NOT NULL,
  width INTEGER,
  height INTEGER,
  sha256 TEXT,
  sizeBytes INTEGER,
  createdAt INTEGER NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX photoByJob ON photo (jobId, state, takenOn, takenAt);
CREATE INDEX photoByCategory ON photo (jobId, state, category, takenOn, takenAt);
CREATE INDEX favoritePhoto ON photo (jobId, state, favorite, takenOn, takenAt) WHERE favorite = 1;
CREATE INDEX photoByArea ON photo (jobId, area) WHERE area IS NOT NULL;
CREATE INDEX photoByAsset ON photo (sourceAssetId, takenAt) WHERE sourceAssetId IS NOT NULL;
CREATE INDEX unmeasuredPhoto ON photo (state) WHERE sha256 IS NULL;
CREATE INDEX photoByDay ON photo (takenOn, jobId);

CREATE TRIGGER photoAdded AFTER INSERT ON photo WHEN new.state = 'ready' BEGIN
  UPDATE job SET photoCount = photoCount + 1, lastActivityAt = max(lastActivityAt, new.createdAt)
  WHERE id = new.jobId;
END;
CREATE TRIGGER photoRefiled AFTER UPDATE OF jobId, state ON photo BEGIN
  UPDATE job SET photoCount = photoCount - 1 WHERE id = old.jobId AND old.state = 'ready';
  UPDATE job SET photoCount = photoCount + 1, lastActivityAt = max(lastActivityAt, new.createdAt)
  WHERE id = new.jobId AND new.state = 'ready';
END;
CREATE TRIGGER photoRemoved AFTER DELETE ON photo WHEN old.state = 'ready' BEGIN
  UPDATE job SET photoCount = photoCount - 1 WHERE id = old.jobId;
END;

-- A deleted photo is listed here until its files are gone too, so a kill in between strands none.
CREATE TABLE deletedPhoto (id TEXT NOT NULL PRIMARY KEY, filePath TEXT NOT NULL);
CREATE TRIGGER photoDeleted AFTER DELETE ON photo BEGIN
  INSERT OR IGNORE INTO deletedPhoto VALUES (old.id, old.filePath);
END;
`;
