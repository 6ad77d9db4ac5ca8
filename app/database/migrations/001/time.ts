export const time = `
CREATE TABLE crewMember (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  active INTEGER NOT NULL,
  onPayroll INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
);

CREATE TABLE timeEntry (
  id TEXT NOT NULL PRIMARY KEY,
  crewId TEXT NOT NULL REFERENCES crewMember,
  jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
  clockIn INTEGER NOT NULL,
  clockOut INTEGER CHECK (clockOut > clockIn),
  timeZone TEXT NOT NULL,
  inLat REAL,
  inLng REAL,
  inAccuracyM REAL,
  locationChecked INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'onBreak', 'closed')),
  editedReason TEXT,
  voidedAt INTEGER CHECK (voidedAt IS NULL OR status = 'closed'),
  CHECK ((status = 'closed') = (clockOut IS NOT NULL))
);
CREATE UNIQUE INDEX oneOpenEntryEach ON timeEntry (crewId) WHERE clockOut IS NULL;
CREATE INDEX entryByPerson ON timeEntry (crewId, clockIn);
CREATE INDEX entryByJob ON timeEntry (jobId, clockIn);
CREATE INDEX entryByTime ON timeEntry (clockIn, clockOut);

CREATE TABLE break (
  id TEXT NOT NULL PRIMARY KEY,
  entryId TEXT NOT NULL REFERENCES timeEntry ON DELETE CASCADE,
  start INTEGER NOT NULL,
  "end" INTEGER CHECK ("end" >= start)
);
CREATE UNIQUE INDEX oneOpenBreakEach ON break (entryId) WHERE "end" IS NULL;
CREATE INDEX breakByEntry ON break (entryId, start);

CREATE TRIGGER entryAdded AFTER INSERT ON timeEntry BEGIN
  UPDATE job SET lastActivityAt = max(lastActivityAt, coalesce(new.clockOut, new.clockIn)) WHERE id = new.jobId;
END;
CREATE TRIGGER entryClosed AFTER UPDATE OF clockOut ON timeEntry WHEN new.clockOut IS NOT NULL BEGIN
  UPDATE job SET lastActivityAt = max(lastActivityAt, new.clockOut) WHERE id = new.jobId;
END;
`;
