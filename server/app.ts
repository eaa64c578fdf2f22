import fastifyCompress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';

const FILE_ADDRESS = /^[^?]*\.\w+(\?|$)/;

export async function buildApp(webRoot: string): Promise<FastifyInstance> {
  const app = fastify();
  await app.register(fastifyCompress);
  await app.register(fastifyStatic, { root: webRoot });

  // The names of these files change with their contents.
  app.addHook('onSend', async (request, reply) => {
    if (request.url.startsWith('/assets/') && reply.statusCode < 400) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
  });

  // Every address of the app is the same page. A missing file stays a 404.
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !FILE_ADDRESS.test(request.url);
    return isPage ? reply.sendFile('index.html') : reply.code(404).send({ message: 'Not found' });
  });

  return app;
}
