export function createFakeArchiveFiles() {
  return {
    writeArchive: jest.fn(async (byteStream, fileName) => ({ name: fileName, size: 2_000_000 })),
    getAvailableByteCount: jest.fn(() => Infinity),
    saveArchive: jest.fn(async () => "saved"),
    deleteTemporaryArchives: jest.fn(),
    pickArchive: jest.fn(async () => ({ name: "hitokoma.zip", size: 2_000_000 })),
    uploadArchive: jest.fn()
  };
}
