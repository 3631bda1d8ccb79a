type SkiaResource = { dispose: () => void };

/** Returns `resource` and disposes of it when its scope ends. Throws when Skia returned `null`. */
export type TrackResource = <Resource extends SkiaResource>(resource: Resource | null) => Resource;

export function requireResult<Result>(result: Result | null): Result {
  'worklet';
  if (result === null) throw new Error('Skia returned null: the image is undecodable or an allocation failed');
  return result;
}

/** Pixel buffers are too large to leave to the garbage collector, and CanvasKit has none. */
export function runWithResources<Result>(operation: (trackResource: TrackResource) => Result): Result {
  'worklet';
  const resources: SkiaResource[] = [];
  try {
    return operation((result) => {
      const resource = requireResult(result);
      resources.push(resource);
      return resource;
    });
  } finally {
    for (const resource of resources.reverse()) resource.dispose();
  }
}

/** A task, so that only the runtime that created a Skia object calls its methods. */
export function disposeResource(_skia: unknown, resource: SkiaResource): void {
  'worklet';
  resource.dispose();
}
