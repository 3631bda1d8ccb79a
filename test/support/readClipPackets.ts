import { BufferSource, EncodedPacketSink, Input, MP4, QTFF } from 'mediabunny';

import { readFrameIndex } from '@/test/fakes/encodedPackets';

async function listPackets(track) {
  const packets = [];
  const sink = track && new EncodedPacketSink(track);
  for (let packet = await sink?.getFirstPacket(); packet; packet = await sink.getNextPacket(packet)) {
    packets.push(packet);
  }
  return packets;
}

/** Demuxes a clip of test packets. `frameIndices` counts frames from the start of the encoder. */
export async function readClipPackets(fileSystem, fileName) {
  const bytes = await fileSystem.readFile(`media/${fileName}`);
  const input = new Input({ formats: [MP4, QTFF], source: new BufferSource(bytes) });
  const videoTrack = await input.getPrimaryVideoTrack();
  const videoPackets = await listPackets(videoTrack);
  return {
    videoPackets,
    audioPackets: await listPackets(await input.getPrimaryAudioTrack()),
    frameIndices: videoPackets.map((packet) => readFrameIndex(packet.data)),
    rotation: await videoTrack.getRotation(),
    isFragmented: Buffer.from(bytes).includes('moof'),
  };
}

/** Returns the integers from `first` to `last`, both included. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
