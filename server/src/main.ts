import { createApp } from './app.ts';
import { createPool } from './database/pool.ts';
import type { Dependencies } from './dependencies.ts';
import { parseEnvironment } from './environment.ts';
import { createAssistantModel } from './integrations/assistant-model.ts';
import { createDirectoryPhotoStorage } from './integrations/photo-storage.ts';
import { createPushSender } from './integrations/push-sender.ts';
import { createLogger } from './logger.ts';
import { runServer } from './server.ts';

const environment = parseEnvironment(process.env);
const logger = createLogger(environment.LOG_LEVEL);
const dependencies: Dependencies = {
  pool: createPool(environment.DATABASE_URL, logger, environment.DATABASE_POOL_SIZE),
  logger,
  getCurrentTime: () => new Date(),
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  integrations: {
    photoStorage: createDirectoryPhotoStorage(environment.UPLOAD_DIRECTORY),
    pushSender: createPushSender(environment),
    assistantModel: createAssistantModel(environment),
  },
};

await runServer(createApp(dependencies), dependencies, environment);
