// A Jest transformer for packages that need no Babel plugin. On an empty cache, Babel takes
// minutes to compile them.

const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };

exports.process = (source, filePath) => {
  const loader = LOADERS[path.extname(filePath)];
  return { code: transformSync(source, { loader, format: 'cjs', jsx: 'automatic' }).code };
};
