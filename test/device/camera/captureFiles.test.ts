import '@/test/fakes/phone/mockCameraPackages';

import { PHOTO_JPEG } from '@/test/fakes/phone/fakeCaptureOutputs';
import { advanceFrames, createRunningDeviceCamera, VIDEO_OUTPUT } from '@/test/support/createDeviceCameraFixture';

describe('takePhoto', () => {
  it("writes the camera's JPEG unchanged", async () => {
    const { stillCamera, fileSystem } = await createRunningDeviceCamera('ios');

    await stillCamera.takePhoto('media/photo.jpg');

    expect(fileSystem.files.get('media/photo.jpg')).toEqual(PHOTO_JPEG);
  });

  it('returns the size and exposure that the JPEG records', async () => {
    const { stillCamera } = await createRunningDeviceCamera('android');

    const photo = await stillCamera.takePhoto('media/photo.jpg');

    expect(photo).toEqual({ size: { width: 30, height: 40 }, exposure: { iso: 400, shutterS: 1 / 500 } });
  });

  it('requests no flash, sound or location', async () => {
    const { stillCamera, phone } = await createRunningDeviceCamera('ios');

    await stillCamera.takePhoto('media/photo.jpg');

    expect(phone.photoOutput.capturePhoto).toHaveBeenCalledWith({ flashMode: 'off', enableShutterSound: false }, {});
  });

  it('orients the photo for a phone that is mounted sideways', async () => {
    const { stillCamera, phone } = await createRunningDeviceCamera('ios');
    phone.orientationManager.setOrientation('left');

    await stillCamera.takePhoto('media/photo.jpg');

    expect(phone.photoOutput.outputOrientation).toBe('left');
  });

  it('disposes the photo when the write fails', async () => {
    const { stillCamera, phone } = await createRunningDeviceCamera('android');
    phone.photo.saveToFileAsync.mockRejectedValue(new Error('disk full'));

    await expect(stillCamera.takePhoto('media/photo.jpg')).rejects.toThrow('disk full');

    expect(phone.photo.dispose).toHaveBeenCalledTimes(1);
  });

  it('rejects in another profile', async () => {
    const { stillCamera } = await createRunningDeviceCamera('ios', { output: VIDEO_OUTPUT });

    await expect(stillCamera.takePhoto('media/photo.jpg')).rejects.toThrow('must be photo, received video');
  });
});

describe('startRecording', () => {
  async function startRecording() {
    const { videoRecorder, phone } = await createRunningDeviceCamera('android', { output: VIDEO_OUTPUT });
    const onEnded = jest.fn();
    const recording = await videoRecorder.startRecording('media/clip.mp4', onEnded);
    return { ...phone, recording, onEnded };
  }

  it('records to the decoded absolute path, with no location', async () => {
    const { videoOutput } = await startRecording();

    expect(videoOutput.createRecorder).toHaveBeenCalledWith({ filePath: '/app data/media/clip.mp4' });
  });

  it('resolves a stop only once the file is finalized', async () => {
    const { recording, recorder } = await startRecording();
    const onStopped = jest.fn();
    const stopped = recording.stopRecording().then(onStopped);
    await advanceFrames(1);
    expect(onStopped).not.toHaveBeenCalled();

    recorder.onFinished();
    await stopped;

    expect(onStopped).toHaveBeenCalled();
  });

  it('does not call onEnded for a requested stop', async () => {
    const { recording, recorder, onEnded } = await startRecording();
    recorder.stopRecording.mockImplementation(async () => recorder.onFinished());

    await recording.stopRecording();

    expect(onEnded).not.toHaveBeenCalled();
  });

  it('calls onEnded with the error that ended the recorder', async () => {
    const { recorder, onEnded } = await startRecording();
    const error = new Error('encoder failed');

    recorder.onError(error);

    expect(onEnded.mock.calls).toEqual([[error]]);
  });

  it('resolves a stop after the recorder has ended', async () => {
    const { recording, recorder } = await startRecording();
    recorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));
    recorder.onFinished();

    await expect(recording.stopRecording()).resolves.toBeUndefined();
  });

  it('resolves a stop that races with the end of the recorder', async () => {
    const { recording, recorder } = await startRecording();
    recorder.stopRecording.mockImplementation(async () => {
      recorder.onFinished();
      throw new Error('Not currently recording!');
    });

    await expect(recording.stopRecording()).resolves.toBeUndefined();
  });

  it('settles when the recorder ends without having started', async () => {
    const { videoRecorder, phone } = await createRunningDeviceCamera('android', { output: VIDEO_OUTPUT });
    const onEnded = jest.fn();
    phone.recorder.startRecording = (onFinished) => new Promise(() => onFinished());

    await videoRecorder.startRecording('media/clip.mp4', onEnded);

    expect(onEnded).toHaveBeenCalledWith(null);
  });
});
