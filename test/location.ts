export function createTestLocation() {
  return {
    getAccess: jest.fn().mockResolvedValue('undetermined'),
    getStatus: jest.fn().mockResolvedValue('undetermined'),
    requestForegroundAccess: jest.fn().mockResolvedValue('denied'),
    requestUpgrade: jest.fn().mockResolvedValue(undefined),
    getCurrentFix: jest.fn().mockRejectedValue(new Error('Location access is denied.')),
    watchFixes: jest.fn().mockResolvedValue({ remove: jest.fn() }),
    startUpdates: jest.fn().mockResolvedValue(undefined),
    stopUpdates: jest.fn().mockResolvedValue(undefined),
  };
}
