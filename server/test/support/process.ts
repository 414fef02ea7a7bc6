import { execFile, spawn } from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

function buildOptions(environment: Record<string, string>) {
  return { cwd: SERVER_DIRECTORY, env: { PATH: process.env.PATH, ...environment } };
}

/** Runs a source file to completion with only the given environment. */
export function runProgram(file: string, programArguments: string[], environment: Record<string, string>) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', file, ...programArguments],
      buildOptions(environment),
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

export function spawnProgram(file: string, environment: Record<string, string>) {
  return spawn(process.execPath, ['--import', 'tsx', file], buildOptions(environment));
}
