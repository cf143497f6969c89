import { runSql } from './sql';

export interface PendingShop {
  id: string;
  name: string;
  address: string;
}

export const listPendingShops = (databaseUrl: string): Promise<PendingShop[]> =>
  runSql(
    databaseUrl,
    'select id, name, address_text as address from shops where not approved order by name, id',
  );

/** What the platform's admin does in the database console. */
export async function approveShop(databaseUrl: string, id: string): Promise<void> {
  await runSql(databaseUrl, 'update shops set approved = true where id = $1', [id]);
}
