import { spawnSync } from 'node:child_process';

// The app uses none of Expo's hosted services, so its tools have no reason to call them.
const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});

process.exit(status ?? 1);
