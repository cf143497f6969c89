import { requestCode } from '@/api/account';
import { useCodeAttempt, useMailedCode } from './useMailedCode';

const NAME = 'code';

export const useSignInAttempt = () => useCodeAttempt(NAME);

export const useSignInCode = () => useMailedCode(NAME, requestCode);
