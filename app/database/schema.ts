import type { Kysely } from 'kysely';
import { coreColumns, type CoreTables } from './tables/core';
import { payrollColumns, type PayrollTables } from './tables/payroll';
import { photoColumns, type PhotoTables } from './tables/photos';
import { reportColumns, type ReportTables } from './tables/reports';

export interface Tables extends CoreTables, PhotoTables, PayrollTables, ReportTables {}

export type TableName = keyof Tables;

/** The database, or a transaction on it. Every query takes one first. */
export type Db = Kysely<Tables>;

export const COLUMN_KINDS = { ...coreColumns, ...photoColumns, ...payrollColumns, ...reportColumns };
