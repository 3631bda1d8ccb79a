import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Circle } from '@/lib/geometry/circle';
import type { Rect } from '@/lib/geometry/rect';

export type LabelledClip = {
  name: string;
  videoPath: string;
  category: string;
  frameRate: number;
  width: number;
  height: number;
  /** A bird keeps its index from frame to frame. */
  boxesByFrame: Rect[][];
  circle?: Circle;
  zone?: Rect;
};

/** Reads each `scope-clips/NAME.json` of a dataset, in name order. */
export function readLabelledClips(datasetDirectory: string): LabelledClip[] {
  const clipDirectory = path.join(datasetDirectory, 'scope-clips');
  if (!existsSync(clipDirectory)) {
    throw new Error(`DATASET_DIRECTORY must contain scope-clips, received ${datasetDirectory}`);
  }
  return readdirSync(clipDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => {
      const name = path.basename(fileName, '.json');
      const labels = JSON.parse(readFileSync(path.join(clipDirectory, fileName), 'utf8'));
      return { ...labels, name, videoPath: path.join(clipDirectory, `${name}.mp4`) };
    });
}
