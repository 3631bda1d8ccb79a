import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl, renderApp } from '@/test/support/renderApp';
import { getStoredCaptures } from '@/test/support/storedRecords';

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('lens and zoom', () => {
  it('offers no Tele button and records wide when tele is saved but not listed', async () => {
    const services = await renderApp({ settings: { lens: 'tele' }, lenses: ['wide'] });

    await pressControl('button', 'Take photo');

    expect(screen.queryByRole('radio', { name: 'Tele' })).toBeNull();
    expect(getStoredCaptures(services)).toMatchObject([{ lens: 'wide' }]);
  });

  it('zooms with a pinch', async () => {
    const { fakeCamera } = await renderApp();

    await performGesture('preview-pinch', [{ scale: 1 }, { scale: 1.5 }, { scale: 3 }, { scale: 3 }]);

    expect(fakeCamera.state.zoom).toBe(3);
  });
});

describe('focus', () => {
  it('focuses at the tapped point of the 393 x 524 preview', async () => {
    const { focusControl } = await renderApp();

    await performGesture('preview-tap', [
      { x: 98.25, y: 393 },
      { x: 98.25, y: 393 },
    ]);

    expect(focusControl.focusAtPoint).toHaveBeenLastCalledWith({ x: 0.25, y: 0.75 });
  });

  it('steps the lens from its current position in MF', async () => {
    const { fakeCamera } = await renderApp();
    fakeCamera.state.lensPosition = 0.4;

    await pressControl('switch', 'Manual focus');
    await pressControl('button', 'Increase focus distance');

    expect(fakeCamera.state.lensPosition).toBeCloseTo(0.405, 5);
  });

  it('closes an idle slider and stays in MF', async () => {
    await renderApp();
    await pressControl('switch', 'Manual focus');

    await advanceTime(8000);

    expect(screen.getByRole('radio', { name: 'Shoot' })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Manual focus' })).toBeChecked();
  });

  it('explains that the lens has no manual focus', async () => {
    await renderApp({ capabilities: { supportsManualFocus: false } });

    await pressControl('switch', 'Manual focus');

    expect(screen.getByText(/This lens has no manual focus/)).toBeOnTheScreen();
  });
});

describe('shutter', () => {
  it('records from a long press until the next tap', async () => {
    const services = await renderApp();

    fireEvent(screen.getByRole('button', { name: 'Take photo' }), 'longPress');
    await advanceTime(4000);
    await pressControl('button', 'Stop recording');
    await advanceTime(1000);

    expect(getStoredCaptures(services)).toMatchObject([{ kind: 'clip', durationMs: expect.closeTo(4000, -2) }]);
  });

  it('takes the photo 2 s after the press with the timer on', async () => {
    const { stillCamera } = await renderApp();
    await pressControl('switch', '2 second timer');

    await pressControl('button', 'Take photo');
    await advanceTime(1999);
    expect(stillCamera.takePhoto).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(stillCamera.takePhoto).toHaveBeenCalledTimes(1);
  });
});

describe('blank screen', () => {
  it('dims the display and removes the overlays while the camera keeps running', async () => {
    const { display, fakeCamera } = await renderApp();

    await pressControl('button', 'Blank screen');

    expect(display.store.getState()).toEqual({ isDimmed: true, isKeptAwake: true });
    expect(screen.queryByTestId('tracking-box', { includeHiddenElements: true })).toBeNull();
    expect(fakeCamera.state.configuration).not.toBeNull();
  });

  it('restores the view and the brightness on a double tap', async () => {
    const { display } = await renderApp();
    await pressControl('button', 'Blank screen');

    await performGesture('blank-double-tap');

    expect(display.store.getState().isDimmed).toBe(false);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('restores the brightness when the app leaves the foreground', async () => {
    const { appLifecycle, display } = await renderApp();
    await pressControl('button', 'Blank screen');

    await act(async () => appLifecycle.setForeground(false));

    expect(display.store.getState().isDimmed).toBe(false);
  });
});
