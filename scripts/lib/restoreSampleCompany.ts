import type { Page } from '@playwright/test';
import type { Day } from '@/domain/calendar';
import { demoBackup } from './demoBackup';
import { answerFolderPicker, fillPickedFolder } from './pickedFolder';

/** Does what a user does on a new phone, and gives the company's name. */
export async function restoreSampleCompany(page: Page, today: Day): Promise<string> {
  const { company, folder } = await demoBackup(today);
  await fillPickedFolder(page, folder);
  await answerFolderPicker(page);
  await page.getByRole('button', { name: 'I have a backup' }).click();
  await page.getByRole('button', { name: /^Restore / }).click();
  await page.getByRole('tab', { name: 'Jobs' }).waitFor();
  return company;
}
