import { EncodedAudioPacketSource, EncodedPacketSink, EncodedVideoPacketSource, type Output } from 'mediabunny';

import type { FilePath } from '@/lib/services/fileSystem';

import { withClipInput, type ClipInput } from './clipInput';
import { withClipOutput, type ClipStorage } from './clipOutput';

/** Keeps the temporary copy from pushing free space to the level that blocks capture. */
const RESERVED_BYTES = 200e6;

/** Copies the audio packets that start before `endS` and have not been copied yet. */
type CopyAudio = (endS: number) => Promise<void>;

async function addAudioTrack({ input }: ClipInput, output: Output): Promise<CopyAudio | null> {
  const track = await input.getPrimaryAudioTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) return null;
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  const sink = new EncodedPacketSink(track);
  let packet = await sink.getFirstPacket();
  return async (endS) => {
    for (; packet !== null && packet.timestamp < endS; packet = await sink.getNextPacket(packet)) {
      await source.add(packet, { decoderConfig });
    }
  };
}

async function copyTracks(clip: ClipInput, output: Output): Promise<void> {
  const { videoTrack } = clip;
  const sink = new EncodedPacketSink(videoTrack);
  const decoderConfig = await videoTrack.getDecoderConfig();
  let packet = await sink.getFirstPacket();
  if (decoderConfig === null || packet === null) throw new Error('The clip has no complete video frame');
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { decoderConfig, rotation: await videoTrack.getRotation() });
  const copyAudio = await addAudioTrack(clip, output);
  await output.start();
  for (; packet !== null; packet = await sink.getNextPacket(packet)) {
    await source.add(packet);
    await copyAudio?.(packet.timestamp + packet.duration);
  }
}

/**
 * Replaces a fragmented clip with a plain one that has the same packets, up to any truncation. A fragmented clip is
 * playable, so it is left as it is when the copy does not fit or fails. Never rejects.
 */
export async function defragmentClip(storage: ClipStorage, path: FilePath): Promise<void> {
  const { fileSystem } = storage;
  const copyPath: FilePath = `cache/plain-${path.split('/')[1]}`;
  try {
    await fileSystem.deleteFile(copyPath);
    const isCopied = await withClipInput(fileSystem, path, async (clip) => {
      if (fileSystem.getFreeBytes() < clip.sizeBytes + RESERVED_BYTES) return false;
      await withClipOutput(storage, { path: copyPath, isFragmented: false }, (output) => copyTracks(clip, output));
      return true;
    });
    if (isCopied) await fileSystem.moveFile(copyPath, path);
  } catch (error) {
    console.warn(`defragmentClip failed for ${path}`, error);
    await fileSystem.deleteFile(copyPath).catch((cause) => console.warn(`Deleting ${copyPath} failed`, cause));
  }
}
