import { shareAsync } from 'expo-sharing';

import { createDeviceShareSheet } from '@/device/media/shareSheet';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file by its file URI, the only form that Android accepts', async () => {
  await createDeviceShareSheet(createMemoryFileSystem()).shareFile('cache/records.csv');

  expect(shareAsync.mock.calls).toEqual([['file:///container/cache/records.csv']]);
});
