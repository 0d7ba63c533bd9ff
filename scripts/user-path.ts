import { resolve } from 'node:path';

/** npm runs scripts in the project's root, but paths are meant from where the user stands. */
export const fromUser = (path: string) => resolve(process.env.INIT_CWD ?? '', path);
