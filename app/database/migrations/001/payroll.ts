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
`;
