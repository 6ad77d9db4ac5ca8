const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// Each file in stand-ins/ replaces the package of the same name.
const folder = join(__dirname, 'stand-ins');
const loaded = new Set();

for (const file of readdirSync(folder, { recursive: true })) {
  const [, packageName] = /^(.+)\.[jt]sx?$/.exec(file.replaceAll('\\', '/')) ?? [];
  if (!packageName) continue;
  jest.doMock(packageName, () => {
    const standIn = require(join(folder, file));
    loaded.add(standIn);
    return standIn;
  });
}

global.resetStandIns = () => loaded.forEach((standIn) => standIn.resetStandIn?.());
