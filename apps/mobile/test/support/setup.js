require('react-native-gesture-handler/jestSetup');
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
// Reanimated's mock lacks this hook. The mock itself is extended, because expo-router's testing library reinstalls it.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// V8's default depth, which Jest raises to 100. jest-expo needs these frames to find a native module's mock.
Error.stackTraceLimit = 10;

// React Native's preset wraps this function in a mock, which would record each call from React's scheduler.
performance.now = Date.now;

// With an empty cache, the wait for a screen includes its compilation.
configure({ asyncUtilTimeout: 60_000 });

// Responses update the screen at any time, not only inside act(). Tests wait for the result with findBy queries.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  jest.useRealTimers();
});
