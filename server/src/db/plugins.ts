import { CamelCasePlugin } from 'kysely';

/** Code says `createdAt` and Postgres `created_at`. Keys inside JSON values are left alone. */
export const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
