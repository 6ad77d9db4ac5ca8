const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** The last bytes cannot tell: some cameras add more after the picture, and its EXIF thumbnail has an end of its own. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
  const byte = (index: number) => bytes[index] ?? 0;
  let at = 2;
  while (at < bytes.length && byte(at + 1) !== START_OF_SCAN) {
    const isPadding = byte(at + 1) === 0xff;
    at += isPadding ? 1 : 2 + byte(at + 2) * 256 + byte(at + 3);
  }
  do at = bytes.indexOf(END_OF_IMAGE, at + 1);
  while (at !== -1 && byte(at - 1) !== 0xff);
  return at !== -1;
}
