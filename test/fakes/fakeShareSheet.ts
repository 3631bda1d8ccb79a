/** `sharedFiles` holds each file as it was when the sheet opened. */
export function createFakeShareSheet(fileSystem) {
  const sharedFiles = [];
  return {
    sharedFiles,
    shareFile: async (path) => void sharedFiles.push({ path, bytes: await fileSystem.readFile(path) }),
  };
}
