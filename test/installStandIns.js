const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

// Each file in stand-ins/ replaces the package of the same name.
const folder = join(__dirname, 'stand-ins');
const stateful = [];

for (const file of readdirSync(folder, { recursive: true })) {
  const [, packageName] = /^(.+)\.[jt]sx?$/.exec(file.replaceAll('\\', '/')) ?? [];
  if (!packageName) continue;
  const path = join(folder, file);
  jest.doMock(packageName, () => require(path));
  if (readFileSync(path, 'utf8').includes('resetStandIn')) stateful.push(path);
}

global.resetStandIns = () => stateful.forEach((path) => require(path).resetStandIn());
