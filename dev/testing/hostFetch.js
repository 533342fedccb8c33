import { runInThisContext } from 'node:vm';

/** Node's own `fetch`. jest-expo replaces the sandbox's global with a stub, so this reads it from outside the sandbox. */
export const hostFetch = runInThisContext('fetch');
