import { sql } from 'kysely';

export async function routes(app) {
  app.get('/health', { config: { public: true } }, async () => {
    await sql`select 1`.execute(app.db);
    return { status: 'ok' };
  });
}
