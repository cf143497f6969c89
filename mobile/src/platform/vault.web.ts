// A browser has no keychain.
export { default as vault } from '@react-native-async-storage/async-storage';
