// The emulator resolves conflicting transactions by lock timeouts, which take seconds.
jest.setTimeout(90_000);
