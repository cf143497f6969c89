import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone, Return starts a new line. */
export const isSendKey: (event: TextInputKeyPressEvent) => boolean = () => false;
