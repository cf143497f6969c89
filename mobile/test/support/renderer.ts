// React takes a stack trace for 10,000 elements a second, which is a third of a test's time. On a
// clock that stands still it takes only the first 10,000. They serve only the text of its warnings.
const running = performance;
globalThis.performance = { now: () => 0 } as Performance;
jest.requireActual('react-test-renderer');
globalThis.performance = running;
