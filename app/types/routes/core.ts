import type { NavigatorScreenParams } from '@react-navigation/native';

export type MainTabRoutes = {
  Jobs: undefined;
  TimeClock: undefined;
  /** With a job, Camera opens as if it had been picked by hand. */
  Camera: { jobId: string } | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type JobTabRoutes = {
  JobPhotos: undefined;
  JobTime: undefined;
  JobReports: undefined;
  JobLog: undefined;
};

export type CoreRoutes = {
  JobDetail: { jobId: string } & Partial<NavigatorScreenParams<JobTabRoutes>>;
  JobEdit: { jobId: string } | undefined;
  Crew: undefined;
  CrewEdit: { crewId: string } | undefined;
  DailyLog: undefined;
  CompanyEdit: undefined;
  Paywall: undefined;
};
