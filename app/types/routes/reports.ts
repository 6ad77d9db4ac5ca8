export type ReportRoutes = {
  NoteEdit: { jobId: string; noteId?: string };
};
