import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { payrollCsv } from '@/domain/payroll/spreadsheets';
import { timesheetOfPunchFile } from './lib/punchFile';

const [path, ...extra] = process.argv.slice(2);

if (!path || path.startsWith('--') || extra.length > 0) {
  console.error(
    'Usage: npm run -s payroll -- FILE.json\nThe form of the file is in docs/payroll-formats.md.',
  );
  process.exit(2);
}

try {
  // npm moves to the project's folder, and says here where it was started.
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  process.stdout.write(payrollCsv(timesheetOfPunchFile(JSON.parse(text))));
} catch (error) {
  const problem = error instanceof Error ? error.message : String(error);
  console.error(`${path}${error instanceof SyntaxError ? ' is not valid JSON' : ''}:\n${problem}`);
  process.exitCode = 1;
}
