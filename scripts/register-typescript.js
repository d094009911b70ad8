// Preloaded with `node -r`. The server's tsconfig enables the decorator metadata that Nest requires.
process.env.SWC_NODE_PROJECT = require.resolve('../server/tsconfig.json');
require('@swc-node/register');
