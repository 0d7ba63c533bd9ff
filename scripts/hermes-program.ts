import path from 'node:path';

/** The packages hold programs for a Mac, and for Linux on x64. */
export const HERMES_RUNS_HERE =
  process.platform === 'darwin' || (process.platform === 'linux' && process.arch === 'x64');

export function hermesProgram(packageFolder: string, name: string): string {
  const build = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(__dirname, '../node_modules', packageFolder, build, name);
}
