import { jobs } from './001/jobs';
import { payroll } from './001/payroll';
import { photos } from './001/photos';
import { reports } from './001/reports';
import { subscription } from './001/subscription';
import { time } from './001/time';

/** Append only: a database's version is the number of these that it has been through. */
export const MIGRATIONS: readonly string[] = [jobs + photos + time + payroll + reports + subscription];
