/** Node takes this only as it starts. Left alone, version 24 keeps 128 MB for new objects. */
export const NODE_FLAGS = ['--max-semi-space-size=8'];

/** A shell runs the second line, and Node skips it. Alpine's `env` could pass no flag. */
export const LAUNCHER = `#!/bin/sh
':' //; exec node ${NODE_FLAGS.join(' ')} "$0" "$@"`;
