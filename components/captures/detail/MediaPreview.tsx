import { useState, type ReactNode } from 'react';

import type { FilePath } from '@/lib/services/fileSystem';

import { getDisplayedPath, type CaptureView } from './captureView';
import ClipPreview from './ClipPreview';
import MediaProblem from './MediaProblem';
import PhotoPreview from './PhotoPreview';

type MediaPreviewProps = { view: CaptureView; onExpand: () => void };

/** Fills its parent with the photo, the clip, or the reason that neither can be shown. */
export default function MediaPreview({ view, onExpand }: MediaPreviewProps): ReactNode {
  const [damagedPath, setDamagedPath] = useState<FilePath | null>(null);
  const path = getDisplayedPath(view);
  const { kind } = view.entry.capture;

  if (!view.entry.hasMediaFile) {
    return (
      <MediaProblem
        title={`This ${kind}’s file is missing`}
        message="Its record is still here to export or delete. Look for a copy in your photo library."
      />
    );
  }
  if (path === damagedPath) {
    return (
      <MediaProblem
        title={`This ${kind} could not be opened`}
        message="Its file may be damaged. Share it to try another app, or delete it."
      />
    );
  }
  return kind === 'clip' ? (
    <ClipPreview entry={view.entry} onError={() => setDamagedPath(path)} />
  ) : (
    <PhotoPreview view={view} onExpand={onExpand} onError={() => setDamagedPath(path)} />
  );
}
