export function createFakeHaptics() {
  return {
    playSelection: jest.fn(),
    playLightImpact: jest.fn(),
    playSuccess: jest.fn(),
    playWarning: jest.fn()
  };
}
