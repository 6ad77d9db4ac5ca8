import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'phone-projects-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');

beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'assets'])
    cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    ['--import', 'tsx', resolve('scripts/expo.ts'), 'prebuild', '--no-install'],
    { cwd: folder, stdio: 'pipe' },
  );
});

afterAll(() => rmSync(folder, { recursive: true }));

test('iOS asks for no microphone and no location in the background', () => {
  const info = read('ios/JobsitePhotoLog/Info.plist');
  // The development client's build step takes its local network line out of a release.
  expect(info.match(/(?<=NS)\w+(?=UsageDescription)/g).sort()).toEqual([
    'Camera',
    'FaceID',
    'LocalNetwork',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  expect(/UIBackgroundModes.*?<\/array>/s.exec(info)[0]).not.toMatch(/location|audio/);
  expect(read('ios/JobsitePhotoLog/Supporting/es.lproj/InfoPlist.strings')).toContain('La cámara');
});

test('iOS may use its own iCloud Drive folder', () => {
  expect(read('ios/JobsitePhotoLog/JobsitePhotoLog.entitlements')).toMatch(
    /CloudDocuments.*iCloud\.com\.jobsitephotolog\.app/s,
  );
});

test('Android blocks the microphone, background location and its own backup', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = (removed) =>
    manifest
      .match(/<uses-permission[^>]+>/g)
      .filter((tag) => tag.includes('node="remove"') === removed)
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  expect(permissions(true)).toEqual(expect.arrayContaining(['RECORD_AUDIO', 'ACCESS_BACKGROUND_LOCATION']));
  expect(permissions(false)).toEqual(
    expect.arrayContaining(['CAMERA', 'ACCESS_FINE_LOCATION', 'ACCESS_MEDIA_LOCATION', 'READ_MEDIA_IMAGES']),
  );
  expect(permissions(false).join()).not.toMatch(/AUDIO|VIDEO|BACKGROUND|FOREGROUND/);
  expect(manifest).toContain('android:allowBackup="false"');
});
