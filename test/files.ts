export function createTestFiles() {
  return {
    pickFile: jest.fn().mockResolvedValue(null),
    pickImage: jest.fn().mockResolvedValue(null),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
  };
}
