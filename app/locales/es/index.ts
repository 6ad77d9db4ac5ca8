import { backup } from './backup';
import { camera } from './camera';
import { clock } from './clock';
import { common } from './common';
import { crew } from './crew';
import { dailyLog } from './dailyLog';
import { firstRun } from './firstRun';
import { jobNotes } from './jobNotes';
import { jobs } from './jobs';
import { location } from './location';
import { markup } from './markup';
import { payroll } from './payroll';
import { photos } from './photos';
import { reports } from './reports';
import { reportText } from './reportText';
import { settings } from './settings';
import { sifter } from './sifter';
import { subscription } from './subscription';
import { timesheet } from './timesheet';

export const es = {
  backup,
  camera,
  clock,
  common,
  crew,
  dailyLog,
  firstRun,
  jobNotes,
  jobs,
  location,
  markup,
  payroll,
  photos,
  reports,
  reportText,
  settings,
  sifter,
  subscription,
  timesheet,
};
