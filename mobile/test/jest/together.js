const { restartClock } = require('../support/clock');

// runner.js names the files.
describe.each(globalThis.TEST_FILES)('%s', (file) => {
  beforeAll(restartClock);
  jest.requireActual(file);
});
