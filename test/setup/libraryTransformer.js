// Jest caches by project, so each platform would compile the same two thousand library files.
// This compiles each once for all projects, without source maps. `npm ci` clears the cache.
const { transformSync } = require('@babel/core');
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const CACHE_DIRECTORY = join(__dirname, '../../node_modules/.cache/jest-libraries');
const BABEL_CONFIG = readFileSync(join(__dirname, '../../babel.config.js'));

mkdirSync(CACHE_DIRECTORY, { recursive: true });

function getCacheKey(source, filename) {
  return createHash('sha1').update(BABEL_CONFIG).update(filename).update(source).digest('hex');
}

function transformLibraryFile(source, filename) {
  const cachePath = join(CACHE_DIRECTORY, getCacheKey(source, filename));
  if (!existsSync(cachePath)) {
    // The rename keeps another worker from reading a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    writeFileSync(temporaryPath, transformSync(source, { filename, comments: false }).code);
    renameSync(temporaryPath, cachePath);
  }
  return { code: readFileSync(cachePath, 'utf8') };
}

module.exports = { getCacheKey, process: transformLibraryFile };
