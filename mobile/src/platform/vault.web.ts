// A browser has no keychain.
export { textStorage as vault } from './textStorage';
