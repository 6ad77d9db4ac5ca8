import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const sources = readdirSync('app', { recursive: true })
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
  .map((path) => ({ path: path.replaceAll('\\', '/'), code: readFileSync(join('app', path), 'utf8') }));

const filesWith = (pattern) => sources.filter(({ code }) => pattern.test(code)).map(({ path }) => path);

// The browser's twins fetch blob: and data: URIs. Every browser test fails on a request that leaves the app.
test("the phone's code calls nothing that reaches the network", () => {
  const callers = filesWith(
    /\bfetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|(Upload|Download)Task/,
  );
  expect(callers).toContain('device/files.web.ts');
  expect(callers.filter((path) => !/^device\/.*\.web\.ts$/.test(path))).toEqual([]);
});

test('no code names a host', () => {
  expect(filesWith(/\b(https?|wss?):\/\/(?!www\.w3\.org\/2000\/svg)/)).toEqual([]);
});

test('no code asks for the microphone, or for location in the background', () => {
  expect(
    filesWith(/Microphone|recordAsync|BackgroundPermissions|startLocationUpdates|startGeofencing/),
  ).toEqual([]);
});
