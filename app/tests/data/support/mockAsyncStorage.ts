// Each test device is given its own storage. The default one is a native module.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
