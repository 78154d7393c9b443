export function createTestLocation() {
  return {
    getAccess: jest.fn().mockResolvedValue('undetermined'),
    requestForegroundAccess: jest.fn().mockResolvedValue('denied'),
    getCurrentFix: jest.fn().mockRejectedValue(new Error('Location access is denied.')),
  };
}
