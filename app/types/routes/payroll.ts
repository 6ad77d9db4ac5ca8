export type PayrollRoutes = {
  /** With an entry, it opens on that entry's period with the entry highlighted. */
  Timesheet: { entryId?: string } | undefined;
  EntryEdit: { entryId: string };
  PayRules: undefined;
  RateEdit: { crewId: string };
};
