import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, ImageData } from '@napi-rs/canvas';

import { createCanvasFrame } from '@/dev/frames/canvasFrame';
import type { Size } from '@/lib/geometry/rect';
import type { CameraFrame } from '@/lib/services/cameraFrame';

/** `size` is the upright pixel size. */
export type VideoInfo = { size: Size; frameRate: number };

type ProbedStream = Size & { avg_frame_rate: string; side_data_list?: { rotation?: number }[] };

export function probeVideo(videoPath: string): VideoInfo {
  if (!existsSync(videoPath)) throw new Error(`VIDEO must be an existing file, received ${videoPath}`);
  const probeArguments = ['-v', 'error', '-select_streams', 'v:0', '-show_streams', '-of', 'json'];
  const probe = spawnSync('ffprobe', [...probeArguments, path.resolve(videoPath)], { encoding: 'utf8' });
  if (probe.error) throw new Error(`ffprobe, which is part of ffmpeg, must be on PATH: ${probe.error.message}`);
  const stream: ProbedStream | undefined = probe.status === 0 ? JSON.parse(probe.stdout).streams[0] : undefined;
  const [frameCount, durationS] = stream?.avg_frame_rate.split('/').map(Number) ?? [];
  if (stream === undefined || !(frameCount > 0)) throw new Error(`${videoPath} has no readable video stream`);

  const { width, height } = stream;
  const isSideways = stream.side_data_list?.some(({ rotation = 0 }) => rotation % 180 !== 0);
  return { size: isSideways ? { width: height, height: width } : { width, height }, frameRate: frameCount / durationS };
}

/** Decodes a video with ffmpeg. Each frame is valid until the next one is requested; `timestampMs` is video time. */
export async function* readVideoFrames(videoPath: string): AsyncGenerator<CameraFrame> {
  const { size, frameRate } = probeVideo(videoPath);
  const outputArguments = ['-map', '0:v:0', '-r', String(frameRate), '-f', 'rawvideo', '-pix_fmt', 'rgba', '-'];
  const decoder = spawn('ffmpeg', ['-v', 'error', '-threads', '1', '-i', path.resolve(videoPath), ...outputArguments], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const decoderExit = once(decoder, 'close');
  const canvas = createCanvas(size.width, size.height);
  const rgba = new Uint8ClampedArray(size.width * size.height * 4);
  const image = new ImageData(rgba, size.width, size.height);
  let filledLength = 0;
  let frameIndex = 0;

  try {
    for await (const chunk of decoder.stdout as AsyncIterable<Buffer>) {
      for (let chunkOffset = 0; chunkOffset < chunk.length;) {
        const bytes = chunk.subarray(chunkOffset, chunkOffset + rgba.length - filledLength);
        image.data.set(bytes, filledLength);
        chunkOffset += bytes.length;
        filledLength = (filledLength + bytes.length) % rgba.length;
        if (filledLength > 0) continue;
        canvas.getContext('2d').putImageData(image, 0, 0);
        yield createCanvasFrame(canvas, (1000 * frameIndex++) / frameRate, createCanvas);
      }
    }
    const [exitCode] = await decoderExit;
    if (exitCode !== 0) throw new Error(`ffmpeg could not decode ${videoPath}: exit code ${exitCode}`);
  } finally {
    decoder.kill();
  }
}
