import { execFileSync, spawnSync } from 'node:child_process';

/** Returns ffprobe's view of the clip, and everything that ffmpeg reports as an error while decoding all of it. */
export function probeClip(clipPath) {
  const probeArguments = ['-v', 'error', '-show_format', '-show_streams', '-of', 'json', clipPath];
  const { format, streams } = JSON.parse(execFileSync('ffprobe', probeArguments, { encoding: 'utf8' }));
  // Without the input's time base, ffmpeg rounds irregular frame times to duplicates and reports those.
  const decodeArguments = ['-v', 'error', '-i', clipPath, '-enc_time_base:v', '1/57600', '-f', 'null', '-'];
  return {
    durationS: Number(format.duration),
    codecs: streams.map((stream) => stream.codec_name),
    decodeErrors: spawnSync('ffmpeg', decodeArguments, { encoding: 'utf8' }).stderr,
  };
}

/** Returns the frame at `timeS` as an upright PNG. */
export function decodeFrame(clipPath, timeS) {
  const outputArguments = ['-ss', String(timeS), '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-'];
  return execFileSync('ffmpeg', ['-v', 'error', '-i', clipPath, ...outputArguments], { maxBuffer: Infinity });
}
