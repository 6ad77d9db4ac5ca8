import { aPicture } from '@test/pictures';
import { isWholeJpeg } from './wholeJpeg';

async function aPictureWithThumbnail() {
  const [picture, thumbnail] = await Promise.all([aPicture(), aPicture({ width: 16, height: 12 })]);
  const header = Buffer.from([0xff, 0xff, 0xe1, 0, 0]);
  header.writeUInt16BE(thumbnail.length + 2, 3);
  return Buffer.concat([picture.subarray(0, 2), header, thumbnail, picture.subarray(2)]);
}

test('a picture is whole, also with more bytes after it', async () => {
  const picture = await aPictureWithThumbnail();
  expect([picture, Buffer.concat([picture, Buffer.alloc(100)])].map(isWholeJpeg)).toEqual([true, true]);
});

test('cut off at any byte, it is not', async () => {
  const picture = await aPictureWithThumbnail();
  expect([...picture.keys()].filter((length) => isWholeJpeg(picture.subarray(0, length)))).toEqual([]);
});
