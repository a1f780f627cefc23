import { createServer } from '@river-length/server';
import { openStore } from '@river-length/store';
import { ASSETS_DIR, OVERVIEW_DB, WEB_DIR } from '../paths';

export interface ServeFlags {
  db?: string;
  port: number;
  host: string;
  web?: boolean;
  fallback?: string;
}

export async function runServe({ db = OVERVIEW_DB, port, host, web, fallback }: ServeFlags): Promise<void> {
  const store = openStore(db);
  const server = await createServer({
    store,
    assetsDir: ASSETS_DIR,
    webDir: web ? WEB_DIR : undefined,
    fallbackUrl: fallback,
  });
  console.log(`Serving ${web ? 'the app' : 'river data'} at ${await server.listen({ port, host })}`);
  if (store.info().overview) {
    console.log(
      'This is the world overview, whose lengths are lower bounds. For true lengths: npm start -- REGION.osm.pbf',
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}
