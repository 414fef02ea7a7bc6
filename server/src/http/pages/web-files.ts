import { createRequire } from 'node:module';
import path from 'node:path';
import express, { type Router } from 'express';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Found through package.json, because this file's depth differs between the sources and the build. */
export const WEB_DIRECTORY = path.join(path.dirname(resolveModule('#package')), 'web');

const FONT_MODULES = {
  'serif.ttf': '@expo-google-fonts/cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf',
  'sans.ttf': '@expo-google-fonts/jost/400Regular/Jost_400Regular.ttf',
  'sans-medium.ttf': '@expo-google-fonts/jost/500Medium/Jost_500Medium.ttf',
  'mono.ttf': '@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf',
};

/** Serves the style sheets and fonts of the web pages. */
export function createStaticRouter(): Router {
  const router = express.Router();
  for (const [fileName, moduleName] of Object.entries(FONT_MODULES)) {
    const filePath = resolveModule(moduleName);
    router.get(`/${fileName}`, (_request, response) =>
      response.sendFile(filePath, { maxAge: '30d', dotfiles: 'allow' }),
    );
  }
  return router.use(express.static(path.join(WEB_DIRECTORY, 'static')));
}
