import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { sharedFiles } from 'expo-sharing';
import { launchApp, openTab, tap, type } from '@test/app';
import { aPicture } from '@test/pictures';
import { at, PRO } from '@test/records';
import { DAY, ROOF, roofNote, roofPhoto } from '@test/reports';
import { seed, setClock } from '@test/seed';
import { database } from '@/database/connection';
import { putNote } from '@/database/jobNotes';
import { files } from '@/device/files';

const photo = roofPhoto('10:12', { note: 'Soft plywood.' });
const note = roofNote('Took the shingles off.');

async function openJobReports() {
  await launchApp();
  await tap(/^Mill Lane roof/);
  await screen.findByRole('tab', { name: 'Photos' });
  await openTab('Reports');
}

async function openBuilder(records = {}) {
  setClock(at(`${DAY} 17:00`));
  await seed({ ...PRO, job: [ROOF], photo: [photo], dailyNote: [note], ...records });
  await files.write(photo.filePath, new Uint8Array(await aPicture()));
  await openJobReports();
  await tap('New report');
}

async function shared(count: number) {
  await waitFor(() => expect(sharedFiles).toHaveLength(count));
  return sharedFiles[count - 1];
}

async function exportAs(format: RegExp) {
  await tap('Export');
  await tap(format);
}

test('a PDF is printed, shared and kept, and History shares the same bytes after the records change', async () => {
  await openBuilder();
  await tap('Preview');
  const preview = (await screen.findByLabelText('Report preview')).props;
  await exportAs(/^PDF/);

  const sent = await shared(1);
  expect(sent).toMatchObject({
    name: 'Mill Lane roof - Daily progress - Client - 2027-03-09.pdf',
    mimeType: 'application/pdf',
  });
  expect(preview.javaScriptEnabled).toBe(false);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      html: preview.source.html,
      textZoom: 100,
      margins: expect.objectContaining({ left: 36 }),
    }),
  );

  await act(() => putNote(database(), { ...note, text: 'Something else.' }));
  await tap('Back');
  await tap('Back');
  await tap('Share again: Daily progress, Client, Mar 9, 2027, PDF');
  expect(await shared(2)).toEqual(sent);
});

test('edits survive a restart and the Paywall, and stay with their audience', async () => {
  await openBuilder({ entitlement: [] });
  await tap('Edit text');
  await type('Report text', 'Just for Nora.');
  await tap('Done');
  screen.unmount();

  await openJobReports();
  await tap(/^Daily progress · Client/);
  await tap('Inspector', 'radio');
  await screen.findByText(/kept this record/);
  expect(screen.queryByText(/Just for Nora/)).toBeNull();
  await tap('Client', 'radio');
  await screen.findByText('Just for Nora.');
  await tap('Export');
  await tap('Start free trial');
  await tap(/^HTML/);
  expect((await shared(1)).text).toContain('Just for Nora.');
});

test('an edited line whose note becomes private is asked about, and never goes out', async () => {
  await openBuilder();
  await tap('Edit text');
  await type(
    'Report text',
    (await screen.findByLabelText('Report text')).props.value.replace('off.', 'off early.'),
  );
  await tap('Done');
  await act(() => putNote(database(), { ...note, kind: 'private' }));
  await exportAs(/^PDF/);

  await screen.findByText('Took the shingles off early.');
  expect(screen.queryByText('Keep my wording')).toBeNull();
  await tap('Update them');
  expect((await shared(1)).text).not.toContain('shingles');
});

test('words typed in place go out with the report, and a photo with no file is named and left out', async () => {
  await openBuilder({ dailyNote: [], photo: [photo, roofPhoto('11:00', { note: 'Lost one.' })] });
  await type('What was done?', ' Laid the felt. ');
  await exportAs(/^PDF/);
  await screen.findByText(/The file of photo 2 is missing/);
  await tap('Go on without it');

  const { text } = await shared(1);
  expect(text).toContain('Laid the felt.');
  expect(text).not.toContain('Lost one');
});

test('an export cut short by a kill is mentioned, and one that hangs can be canceled and tried again', async () => {
  let failPrint;
  await files.write('reports/unfinished/killed', '.');
  printToFileAsync.mockImplementationOnce(() => new Promise((_, reject) => (failPrint = reject)));
  await openBuilder();
  await screen.findByText(/The app closed during your last export/);
  await exportAs(/^PDF/);
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  await screen.findByRole('progressbar', { name: 'Putting the report together' });
  await tap('Cancel');
  failPrint(new Error('The web view was ended'));

  await exportAs(/^CSV/);
  expect((await shared(1)).mimeType).toBe('text/csv');
  expect(await database().selectFrom('report').select('format').execute()).toEqual([{ format: 'csv' }]);
});

test('a note, a punch item and a change order are written from the builder and reach their reports', async () => {
  await openBuilder();
  await tap('Add a note');
  await type('Note', 'x'.repeat(2001));
  await tap('Save');
  await screen.findByText('Keep this to 2,000 characters. It has 2,001 now.');
  await type('Note', 'Rain all morning.');
  await tap('Delay', 'radio');
  await tap('Save');

  await tap('Punch list, No open items');
  await tap('Add an item');
  await type('What needs doing?', 'Reattach downspout');
  await tap('Save');
  await tap('Reattach downspout', 'checkbox');
  await tap('Back');
  await screen.findByText(/What held us up: Rain all morning\. Checked off our list: ✓ Reattach downspout/);

  await tap('Change order', 'radio');
  await tap('Add a change order');
  await type('Scope change', 'Replace three sheets.');
  await type('Added cost ($)', '420,50');
  await tap('Choose photos');
  await tap(/10:12/, 'checkbox');
  await tap('Done');
  await tap('Save');
  await screen.findByText(
    /change order 1.*Photo 1: .*add \$420\.50 to the price\. The effect on the schedule is not stated/,
  );
});
