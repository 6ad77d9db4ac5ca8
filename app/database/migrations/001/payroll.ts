export const payroll = `
CREATE TABLE payRules (
  effectiveFrom TEXT NOT NULL PRIMARY KEY,
  payPeriod TEXT NOT NULL CHECK (payPeriod IN ('weekly', 'biweekly', 'semimonthly')),
  payPeriodAnchor TEXT NOT NULL,
  overtimeDailyHours REAL,
  overtimeWeeklyHours REAL,
  doubleTimeDailyHours REAL,
  seventhDay INTEGER NOT NULL,
  paidBreakMinutes INTEGER NOT NULL,
  overnight TEXT NOT NULL CHECK (overnight IN ('split', 'startDate'))
);

CREATE TABLE payRate (
  crewId TEXT NOT NULL REFERENCES crewMember ON DELETE CASCADE,
  effectiveFrom TEXT NOT NULL,
  hourlyRate INTEGER CHECK (hourlyRate >= 0),
  PRIMARY KEY (crewId, effectiveFrom)
);

CREATE TABLE correction (
  id INTEGER PRIMARY KEY,
  entryId TEXT NOT NULL REFERENCES timeEntry ON DELETE CASCADE,
  madeAt INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('added', 'edited', 'closed', 'voided', 'restored')),
  reason TEXT NOT NULL CHECK (reason <> ''),
  shiftBefore TEXT,
  shiftAfter TEXT
);
CREATE INDEX correctionByEntry ON correction (entryId);

CREATE TABLE payrollState (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  rulesChosen INTEGER NOT NULL,
  rulesConfirmed INTEGER NOT NULL,
  lastFormat TEXT NOT NULL,
  unfinishedFolder TEXT
);

CREATE TABLE providerSetup (
  provider TEXT NOT NULL PRIMARY KEY,
  accountCodes TEXT NOT NULL,
  workers TEXT NOT NULL
);

CREATE TABLE payrollExport (
  serial INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  periodStart TEXT NOT NULL,
  periodEnd TEXT NOT NULL,
  format TEXT NOT NULL,
  filePath TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  exportedPeople TEXT NOT NULL
);
CREATE INDEX exportByPeriod ON payrollExport (periodStart, periodEnd);

CREATE TABLE passedFinding (
  periodStart TEXT NOT NULL,
  findingKey TEXT NOT NULL,
  PRIMARY KEY (periodStart, findingKey)
);
`;
