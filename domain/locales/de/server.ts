import { shared } from './shared';

export const server = { ...shared, language: 'de' } as const;
