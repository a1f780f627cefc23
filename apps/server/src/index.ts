import compress from '@fastify/compress';
import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import {
  LIMITS,
  MAP_TILES,
  PACK_MEDIA_TYPE,
  latLonSchema,
  riverQuerySchema,
  tileAddressSchema,
} from '@river-length/protocol';
import {
  CoarseGrid,
  type Store,
  Unanswerable,
  answerElements,
  answerPack,
  answerTile,
  elevationAt,
  placeSearch,
} from '@river-length/store';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { type ZodTypeProvider, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createMapTiles } from './mapTiles';

export interface ServerOptions {
  store: Store;
  assetsDir: string;
  /** The folder of the web build, to serve it. */
  webDir?: string;
  /** The second server, for the web app. */
  fallbackUrl?: string;
}

const BODY_LIMIT_BYTES = 16 * 1024;
const DAY_S = 24 * 60 * 60;

const numeric = z.string().min(1).transform(Number);
const index = numeric.pipe(z.number().int().min(0));
const mapTileSchema = z
  .object({ z: index, x: index, y: index })
  .refine(
    (tile) => tile.z <= MAP_TILES.maxZoom && Math.max(tile.x, tile.y) < 2 ** tile.z,
    'There is no such tile',
  );
const textSchema = z.object({ q: z.string().max(LIMITS.textLength) });
const pointSchema = z.object({ lat: numeric, lon: numeric }).pipe(latLonSchema);

/** Requests are not logged: their addresses and bodies hold positions. */
export async function createServer({
  store,
  assetsDir,
  webDir,
  fallbackUrl,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({ bodyLimit: BODY_LIMIT_BYTES }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler((error: FastifyError, _, reply) => {
    const status = error instanceof Unanswerable ? 422 : (error.statusCode ?? 500);
    if (status >= 500) console.error(error);
    return reply.code(status).send({ error: status >= 500 ? 'The server failed' : error.message });
  });
  await server.register(cors, { maxAge: DAY_S });
  await server.register(compress, { customTypes: /^text\/|json|javascript|mapbox-vector-tile/ });

  const grid = new CoarseGrid(assetsDir);
  const places = placeSearch(assetsDir, store);
  const mapTile = createMapTiles(store, assetsDir);

  server.post('/rivers/query', { schema: { body: riverQuerySchema } }, async ({ body, headers }) =>
    headers.accept?.includes(PACK_MEDIA_TYPE) ? answerPack(store, body) : answerElements(store, body),
  );
  server.get(
    '/rivers/:id/:hash/:bboxKey',
    { schema: { params: tileAddressSchema } },
    async ({ params }, reply) => {
      const tile = answerTile(store, params);
      if (!tile) return reply.code(404).send({ error: 'This data has no such version of that river' });
      return reply.header('Cache-Control', `public, max-age=${365 * DAY_S}, immutable`).send(tile);
    },
  );
  server.get('/tiles/:z/:x/:y.mvt', { schema: { params: mapTileSchema } }, async ({ params }, reply) =>
    reply
      .type('application/vnd.mapbox-vector-tile')
      .header('Cache-Control', 'public, max-age=300')
      .send(mapTile(params.z, params.x, params.y)),
  );
  server.get('/elevation', { schema: { querystring: pointSchema } }, async ({ query }) =>
    elevationAt(store, grid, query),
  );
  server.get('/places', { schema: { querystring: textSchema } }, async ({ query }) => ({
    places: await places.search(query.q),
  }));
  server.get('/info', async () => store.info());
  server.get('/health', async () => ({ ok: true }));

  if (webDir) {
    await server.register(staticFiles, { root: webDir });
    server.get('/servers.js', async (_, reply) =>
      reply.type('text/javascript').send(`window.riverFallbackUrl = ${JSON.stringify(fallbackUrl ?? null)};`),
    );
    server.setNotFoundHandler(({ method, headers }, reply) =>
      method === 'GET' && headers.accept?.includes('text/html')
        ? reply.sendFile('index.html')
        : reply.code(404).send({ error: 'Not found' }),
    );
  }
  return server;
}
