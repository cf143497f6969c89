import { inRoot } from '../../../scripts/paths';

export const CLI = inRoot('dist/server/cli.js');
