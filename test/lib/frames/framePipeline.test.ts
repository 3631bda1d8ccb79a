import { createCameraFixture } from '@/test/support/createCameraFixture';

it('keeps the requests of other controllers when one changes', async () => {
  const { frames, fakeCamera } = await createCameraFixture();

  frames.updateRequest({ metering: 'metering request' });
  frames.updateRequest({ peaking: 'peaking request' });

  expect(fakeCamera.state.request).toMatchObject({
    metering: 'metering request',
    peaking: 'peaking request',
    tracking: null,
  });
});

it('reports consecutive analysis failures once', async () => {
  const { fakeCamera, notices } = await createCameraFixture();

  for (let frameIndex = 0; frameIndex < 100; frameIndex++) fakeCamera.emitAnalysisError('sampleRegion failed');

  expect(notices).toMatchObject([{ tone: 'error', cause: 'sampleRegion failed' }]);
});

it('does not report isolated analysis failures', async () => {
  const { fakeCamera, notices } = await createCameraFixture();

  for (let frameIndex = 0; frameIndex < 100; frameIndex++) {
    fakeCamera.emitAnalysisError('sampleRegion failed');
    fakeCamera.emitAnalysis({ timestampMs: frameIndex * 66 });
  }

  expect(notices).toEqual([]);
});
