const ReactNative = require('react-native/index');

// React Native calls `require` each time that an export is read, and Jest's `require` is slow.
const read = {};
module.exports = new Proxy(ReactNative, { get: (_, name) => (read[name] ??= ReactNative[name]) });
