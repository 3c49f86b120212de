import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// React's development build captures a stack for every element, and Jest's default depth of 100 makes that slow.
Error.stackTraceLimit = 15;

const LIBRARY_WARNINGS = [
  // The drawer reads it on import.
  'InteractionManager has been deprecated',
  // The bottom sheet looks for a native view, and the test renderer has none.
  "Couldn't find the scrollable node handle id",
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some((text) => String(message).startsWith(text))) printWarning(message, ...details);
};

// 18:05 local time on the day before the builders' TEST_DATE, so that TEST_DATE is "tomorrow".
const START_TIME = new Date(2027, 0, 11, 18, 5);

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
});
