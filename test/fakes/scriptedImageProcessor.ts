/** Assign `outcome` to choose the result of the next corrections. An applied correction keeps the pixels. */
export function createScriptedImageProcessor() {
  const imageProcessor = {
    outcome: 'applied' as 'applied' | 'skipped',
    removeFringes: jest.fn(async (_path, jpegBytes) => (imageProcessor.outcome === 'applied' ? jpegBytes : null)),
  };
  return imageProcessor;
}
