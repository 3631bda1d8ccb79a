import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { isWorkletFunction } from 'react-native-worklets';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { pressAndWait, renderCaptureDetail, waitForQueries } from '@/test/support/renderCaptures';

async function renderViewer() {
  const services = await renderCaptureDetail({ frameCount: 3 });
  await pressAndWait('radio', 'Photo 1 of 3');
  await pressAndWait('button', 'View full screen');
  return services;
}

it('shows the next frame of a burst after a swipe to the left', async () => {
  await renderViewer();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('pan'), [
      { state: State.BEGAN, absoluteX: 300 },
      { state: State.ACTIVE, absoluteX: 300, translationX: 0 },
      { state: State.END, absoluteX: 100, velocityX: -900 },
    ]),
  );
  await waitForQueries();

  expect(screen.getByRole('radio', { name: 'Photo 2 of 3' })).toBeChecked();
});

it('handles a swipe with a worklet, because the UI thread cannot call any other function', async () => {
  await renderViewer();

  expect(isWorkletFunction(screen.UNSAFE_getByType(ResumableZoom).props.onSwipe)).toBe(true);
});
