import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createContext } from './context.js';
import { runEntryPoint } from './entry-point.js';
import { startServer, waitForShutdownSignal } from './server.js';

await runEntryPoint(async () => {
  const { context, close } = await createContext(parseConfig(process.env));
  try {
    const server = await startServer(createApp(context), context);
    const shutdownSignal = waitForShutdownSignal();
    context.logger.info({ port: server.port }, 'server started');
    await shutdownSignal;
    context.logger.info('server stopping');
    await server.stop();
  } finally {
    await close();
  }
});
