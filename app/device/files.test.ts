import { files } from './files';

test.each(['../outside', 'copies/..', 'photos/%2E%2e/outside'])(
  '%s cannot lead out of app storage',
  async (path) => {
    for (const attempt of [files.remove(path), files.readBytes(path), files.write(path, 'text')]) {
      await expect(attempt).rejects.toThrow('out of app storage');
    }
  },
);

test('dots inside a name are fine', async () => {
  await files.write('reports/Smith Jr..csv', 'text');
  expect(await files.readText('reports/Smith Jr..csv')).toBe('text');
});
