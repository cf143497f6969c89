import { shared } from './shared';

export const server = { ...shared, language: 'es' } as const;
