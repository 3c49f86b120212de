import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// The drawer library reads React Native's deprecated InteractionManager on import, in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...details);
};

// 18:05 local time on the day before the builders' TEST_DATE, so that TEST_DATE is "tomorrow".
const START_TIME = new Date(2027, 0, 11, 18, 5);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
});
