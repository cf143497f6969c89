import { shared } from './shared';

export const server = { ...shared, language: 'ja' } as const;
