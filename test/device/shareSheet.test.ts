import { shareAsync } from 'expo-sharing';

import { createMemoryFileSystem } from '@/dev/fakes/memoryFileSystem';
import { createDeviceShareSheet } from '@/device/media/shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file by its file URI, the only form that Android accepts', async () => {
  await createDeviceShareSheet(createMemoryFileSystem()).shareFile('cache/records.csv');

  expect(shareAsync.mock.calls).toEqual([['file:///container/cache/records.csv']]);
});
