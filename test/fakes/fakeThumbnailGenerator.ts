/** The thumbnail is the first bytes of its source. */
export function createFakeThumbnailGenerator(fileSystem) {
  return {
    async writeThumbnail({ sourcePath, targetPath }) {
      const sourceBytes = await fileSystem.readFile(sourcePath);
      await fileSystem.writeFile(targetPath, sourceBytes.slice(0, 16));
    },
  };
}
