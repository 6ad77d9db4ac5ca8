export const jobs = `
CREATE TABLE company (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT NOT NULL CHECK (name <> ''),
  logoPath TEXT,
  timeZone TEXT NOT NULL,
  contactLine TEXT,
  licenseLine TEXT,
  createdAt INTEGER NOT NULL
);

CREATE TABLE job (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  clientName TEXT,
  address TEXT,
  referenceLines TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radiusM INTEGER NOT NULL CHECK (radiusM BETWEEN 50 AND 1000),
  status TEXT NOT NULL CHECK (status IN ('active', 'archived')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  photoCount INTEGER NOT NULL,
  lastActivityAt INTEGER NOT NULL
);
CREATE INDEX jobByActivity ON job (status, lastActivityAt DESC);
`;
