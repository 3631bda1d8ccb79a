import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { createSimulatedSensor } from '@/test/support/simulatedSensor';

async function renderWithPeaking() {
  const { fakeCamera } = await renderApp({ settings: { eyepieceCircle: { wide: { cx: 0.5, cy: 0.5, r: 0.05 } } } });
  await pressControl('switch', 'Focus peaking');
  return fakeCamera;
}

it('disposes a picture once the next image replaces it', async () => {
  const sensor = createSimulatedSensor(await renderWithPeaking());
  const { picture } = screen.getByTestId('peaking-overlay').find((node) => 'picture' in node.props).props;
  const disposePicture = jest.spyOn(picture.get(), 'dispose');

  await act(async () => sensor.runFrames(4));
  await advanceTime(50);

  expect(disposePicture).toHaveBeenCalledTimes(1);
});

it('stops sampling under the blank screen', async () => {
  const fakeCamera = await renderWithPeaking();
  expect(fakeCamera.state.request.peaking).not.toBeNull();

  await pressControl('button', 'Blank screen');

  expect(fakeCamera.state.request.peaking).toBeNull();
});
