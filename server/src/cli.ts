import { Command } from 'commander';
import { systemClock } from './clock.js';
import { parseDatabaseUrl } from './config.js';
import { connectDatabase, type Database } from './database/connection.js';
import { applyMigrations, assertNoPendingMigrations } from './database/migrations.js';
import { resolveArgumentPath, runEntryPoint } from './entry-point.js';
import { OperatorError } from './errors.js';
import { createLogger } from './logger.js';
import { addOfficer, removeOfficer } from './modules/admin/officers.js';
import { createApiKey, revokeApiKey } from './modules/api-keys/service.js';
import { emailSchema } from './modules/auth/schemas.js';
import { importRegion } from './region/import-region.js';
import { buildMap } from './region/map/build-map.js';

function parseEmailArgument(argument: string): string {
  const email = emailSchema.safeParse(argument).data;
  if (!email) throw new OperatorError(`"${argument}" is not a valid e-mail address`);
  return email;
}

async function runWithDatabase(task: (database: Database) => Promise<unknown>): Promise<void> {
  const { database } = await connectDatabase(parseDatabaseUrl(process.env), createLogger('silent'));
  try {
    await task(database);
  } finally {
    await database.destroy();
  }
}

function runWithMigratedDatabase(task: (database: Database) => Promise<unknown>): Promise<void> {
  return runWithDatabase(async (database) => {
    await assertNoPendingMigrations(database);
    await task(database);
  });
}

const program = new Command('hereabouts').description('Administers a Hereabouts server. Reads DATABASE_URL.');

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithDatabase(async (database) => {
      const names = await applyMigrations(database);
      console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
    }),
  );

program
  .command('import-region')
  .description('replace the region in one transaction; running servers switch to it')
  .argument('<directory>', 'region directory', resolveArgumentPath)
  .action((directory: string) =>
    runWithMigratedDatabase((database) =>
      importRegion({ database, directory, clock: systemClock, reportProgress: console.log }),
    ),
  );

program
  .command('build-map')
  .description("build the app's tiles, glyphs and coverage polygon")
  .argument('<directory>', 'region directory', resolveArgumentPath)
  .argument('<output-directory>', "normally the app's assets/region", resolveArgumentPath)
  .action(async (directory: string, outputDirectory: string) => {
    await buildMap(directory, outputDirectory);
    console.log(`Wrote the map to ${outputDirectory}`);
  });

program
  .command('add-officer')
  .description('let an e-mail address sign in to the back office')
  .argument('<email>', "the officer's address", parseEmailArgument)
  .action((email: string) =>
    runWithMigratedDatabase(async (database) => {
      await addOfficer(database, email);
      console.log(`${email} can sign in at /admin`);
    }),
  );

program
  .command('remove-officer')
  .description("remove an officer's access and end their sessions")
  .argument('<email>', "the officer's address", parseEmailArgument)
  .action((email: string) =>
    runWithMigratedDatabase(async (database) => {
      if (!(await removeOfficer(database, email))) throw new OperatorError(`No officer has the address "${email}"`);
      console.log(`Removed ${email}`);
    }),
  );

program
  .command('create-api-key')
  .description('create a key for the /ingest routes and print it once')
  .argument('<name>', 'the system that will use the key')
  .action((name: string) =>
    runWithMigratedDatabase(async (database) => {
      const key = await createApiKey(database, name);
      if (!key) throw new OperatorError(`An API key named "${name}" exists. Revoke it or choose another name.`);
      console.log(key);
    }),
  );

program
  .command('revoke-api-key')
  .description('revoke a key')
  .argument('<name>', 'the name given to create-api-key')
  .action((name: string) =>
    runWithMigratedDatabase(async (database) => {
      if (!(await revokeApiKey(database, name))) throw new OperatorError(`No API key is named "${name}"`);
      console.log(`Revoked "${name}"`);
    }),
  );

await runEntryPoint(() => program.parseAsync());
