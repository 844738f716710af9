require('react-native-gesture-handler/jestSetup');
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// Screens wait for a real server, which may share two cores with the tests.
configure({ asyncUtilTimeout: 15_000 });

// Responses update the screen at any time, not only inside act(). Tests wait for the result with findBy queries.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
