import { createMemoryKeyValueStore } from '@/dev/fakes/memoryKeyValueStore';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createSettingsController } from '@/lib/settings/settingsController';

function createFixture(storedValues = {}) {
  const keyValueStore = createMemoryKeyValueStore(new Map(Object.entries(storedValues)));
  const notifier = { showError: jest.fn() };
  return { keyValueStore, notifier, settings: createSettingsController({ keyValueStore, notifier }) };
}

it('loads a field stored with schemaVersion 1', async () => {
  const { settings } = createFixture({ 'settings:fringeCorrection': '{"schemaVersion":1,"data":false}' });

  await settings.loadSettings();

  expect(settings.store.getState()).toEqual({ ...DEFAULT_SETTINGS, fringeCorrection: false });
});

it.each(['{"schemaVersion":1,"data":7}', '{"schemaVersion":2,"data":5}', '{"schemaV', 'null'])(
  'uses the default only for the field stored as %s',
  async (storedText) => {
    const { settings } = createFixture({
      'settings:prerollSeconds': storedText,
      'settings:lens': '{"schemaVersion":1,"data":"tele"}',
    });

    await settings.loadSettings();

    expect(settings.store.getState()).toMatchObject({ prerollSeconds: 0, lens: 'tele' });
  },
);

it('does not overwrite other fields after a failed read', async () => {
  const storedText = '{"schemaVersion":1,"data":5000}';
  const { settings, keyValueStore } = createFixture({ 'settings:precisionM': storedText });
  jest.spyOn(keyValueStore, 'multiGet').mockRejectedValueOnce(new Error('database is locked'));
  await settings.loadSettings();

  settings.updateSettings({ prerollSeconds: 5 });

  expect(keyValueStore.values.get('settings:precisionM')).toBe(storedText);
});

it('keeps a change in memory and reports a failed write', async () => {
  const { settings, keyValueStore, notifier } = createFixture();
  jest.spyOn(keyValueStore, 'multiSet').mockReturnValueOnce(Promise.reject(new Error('disk is full')));

  settings.updateSettings({ prerollSeconds: 5 });
  await Promise.resolve();

  expect(settings.store.getState().prerollSeconds).toBe(5);
  expect(notifier.showError).toHaveBeenCalledTimes(1);
});
