import { expect } from '@playwright/test';

import { encodeRecord } from '@/lib/storage/recordCodec';

const GRANTED_PERMISSIONS = { camera: 'granted', microphone: 'granted', photoLibrary: 'granted', location: 'granted' };

/** Opens the dev entry after the first run. `settings`, `permissions` and `storage` are stored once, so reloads keep changes. */
export async function openApp(page, { settings = {}, permissions = {}, storage = {} } = {}) {
  const settingEntries = Object.entries({ firstRunCompleted: true, ...settings }).map(([name, value]) => [
    `settings:${name}`,
    encodeRecord(value),
  ]);
  const permissionsEntry = ['simulated-permissions', JSON.stringify({ ...GRANTED_PERMISSIONS, ...permissions })];
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) entries.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...settingEntries, permissionsEntry, ...Object.entries(storage)],
  );
  // Without Fast Refresh, an edit during a run does not reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto('/', { timeout: 180_000 });
  await expect(page.getByRole('tab', { name: 'Camera' }).or(getButton(page, 'Continue'))).toBeVisible();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function waitForTrack(page) {
  await expect(page.getByRole('img', { name: 'Tracked bird' })).toBeVisible();
}

/** Changes one store of the control panel, such as `scene`, `camera`, `deviceHealth` or `fileSystem`. */
export async function setSimulatorState(page, storeName, state) {
  await page.evaluate(([name, changes]) => window.phone[name].store.setState(changes), [storeName, state]);
}
