import { CamelCasePlugin } from 'kysely';

class Names extends CamelCasePlugin {
  readonly inCode = (column: string): string => this.camelCase(column);
}

const names = new Names({ maintainNestedObjectKeys: true });

/** Code says `createdAt` and Postgres `created_at`. Keys inside JSON values are left alone. */
export const plugins = [names];
export const camelCase = names.inCode;
