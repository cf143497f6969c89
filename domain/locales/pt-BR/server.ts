import { shared } from './shared';

export const server = { ...shared, language: 'pt-BR' } as const;
