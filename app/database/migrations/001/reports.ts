export const reports = `
CREATE TABLE dailyNote (
  id TEXT NOT NULL PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
  date TEXT NOT NULL,
  kind TEXT NOT NULL,
  area TEXT,
  text TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);
CREATE INDEX noteByJob ON dailyNote (jobId, date);
CREATE INDEX noteByDay ON dailyNote (date);
CREATE TRIGGER noteAdded AFTER INSERT ON dailyNote BEGIN
  UPDATE job SET lastActivityAt = max(lastActivityAt, new.createdAt) WHERE id = new.jobId;
END;

CREATE TABLE punchItem (
  id TEXT NOT NULL PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
  text TEXT NOT NULL,
  photoId TEXT REFERENCES photo ON DELETE SET NULL,
  done INTEGER NOT NULL,
  doneAt INTEGER,
  createdAt INTEGER NOT NULL,
  CHECK (done = (doneAt IS NOT NULL))
);
CREATE INDEX punchItemByJob ON punchItem (jobId);
CREATE INDEX punchItemByPhoto ON punchItem (photoId);

CREATE TABLE changeOrder (
  id TEXT NOT NULL PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
  number INTEGER NOT NULL,
  date TEXT NOT NULL,
  scopeChange TEXT NOT NULL,
  reason TEXT NOT NULL,
  addedCostCents INTEGER,
  addedDays REAL,
  photoIds TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  UNIQUE (jobId, number)
);

CREATE TABLE report (
  id TEXT NOT NULL PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
  template TEXT NOT NULL,
  audience TEXT NOT NULL,
  language TEXT NOT NULL,
  rangeStart TEXT NOT NULL,
  rangeEnd TEXT NOT NULL,
  photoIds TEXT NOT NULL,
  bodyText TEXT NOT NULL,
  changeOrderNumber INTEGER,
  format TEXT NOT NULL,
  filePath TEXT NOT NULL,
  createdAt INTEGER NOT NULL
);
CREATE INDEX reportByJob ON report (jobId, createdAt);
CREATE INDEX reportByTime ON report (createdAt, jobId, template, audience, format);

CREATE TABLE reportDraft (
  jobId TEXT NOT NULL REFERENCES job ON DELETE CASCADE,
  template TEXT NOT NULL,
  audience TEXT NOT NULL,
  language TEXT NOT NULL,
  rangeStart TEXT NOT NULL,
  rangeEnd TEXT NOT NULL,
  unsentSince INTEGER,
  picks TEXT NOT NULL,
  textEdit TEXT,
  PRIMARY KEY (jobId, template, audience, language, rangeStart, rangeEnd)
);
`;
