export const subscription = `
CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  pro INTEGER NOT NULL,
  plan TEXT,
  expiresAt INTEGER,
  checkedAt INTEGER NOT NULL
);
`;
