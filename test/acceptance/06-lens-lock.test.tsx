import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { getStoredCaptures } from '@/test/support/storedRecords';

it('keeps the tele lens while the user zooms from 1x to 5x', async () => {
  const services = await renderApp();
  await pressControl('radio', 'Tele');
  services.cameraSession.startSession.mockClear();

  await pressControl('switch', 'Zoom 1×');
  for (const zoom of [2, 3, 4, 5]) {
    fireEvent(screen.getByLabelText('Zoom'), 'change', zoom);
    await advanceTime();
  }
  await pressControl('button', 'Take photo');

  expect(services.cameraSession.startSession).not.toHaveBeenCalled();
  expect(services.fakeCamera.state).toMatchObject({ configuration: { lens: 'tele' }, zoom: 5 });
  expect(getStoredCaptures(services)).toMatchObject([{ lens: 'tele', zoom: 5 }]);
});
