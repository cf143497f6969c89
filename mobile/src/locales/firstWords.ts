export { en as firstWords } from './en';
