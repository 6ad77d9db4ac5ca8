import { isStorageFull } from './storageFull';

test.each([
  ['write failed: ENOSPC (No space left on device)', true],
  ['You can’t save the file “a.jpg” because the volume “Data” is out of space.', true],
  ['No se pudo guardar el archivo porque no hay suficiente espacio.', true],
  ['No se pudo abrir el archivo “a.jpg” porque no existe.', false],
])('%s', (message, isFull) => {
  expect(isStorageFull(new Error(message))).toBe(isFull);
});
