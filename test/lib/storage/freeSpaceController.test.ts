import { createFreeSpaceController } from '@/lib/storage/freeSpaceController';
import { createCameraFixture } from '@/test/support/createCameraFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFixture() {
  const fixture = await createCameraFixture();
  const freeSpace = createFreeSpaceController(fixture);
  function setFreeMegabytes(megabytes) {
    fixture.fileSystem.freeBytes = megabytes * 1e6;
    jest.advanceTimersByTime(1000);
  }
  return { ...fixture, freeSpace, setFreeMegabytes };
}

it.each([
  [500, 'ok'],
  [499, 'low'],
  [100, 'low'],
  [99, 'full'],
])('reports %d MB as %s within a second', async (megabytes, expectedLevel) => {
  const { freeSpace, setFreeMegabytes } = await createFixture();

  setFreeMegabytes(megabytes);

  expect(freeSpace.store.getState().level).toBe(expectedLevel);
});

it('leaves no timer running while the camera is off', async () => {
  const { releaseLease } = await createFixture();

  releaseLease();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
