import { isJpegComplete } from '@/lib/jpeg/isJpegComplete';
import { encodeWithCameraExif } from '@/test/support/jpegFixtures';

it('accepts a JPEG with trailing data', async () => {
  const bytes = Buffer.concat([await encodeWithCameraExif(), Buffer.of(0x00, 0xd9, 0x01)]);

  expect(isJpegComplete(bytes)).toBe(true);
});

it.each([1, 10, 400])('rejects a JPEG that lacks its last %i bytes', async (missingByteCount) => {
  const bytes = await encodeWithCameraExif();

  expect(isJpegComplete(bytes.subarray(0, -missingByteCount))).toBe(false);
});
