const { transformSync } = require('esbuild');

// Node-side tests need only their types stripped, which esbuild does far faster than Babel.
module.exports = {
  process(source, sourcefile) {
    const loader = /\.tsx?$/.exec(sourcefile)?.[0].slice(1) ?? 'js';
    const supported = { 'dynamic-import': false };
    const options = { loader, format: 'cjs', target: 'node20', supported, sourcefile };
    return transformSync(source, { ...options, sourcemap: 'both' });
  },
};
