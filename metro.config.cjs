const { createHash } = require('node:crypto');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Both decide what a source file compiles to, and Metro's cache would not notice a change in either.
const cacheVersion = ['.env', 'babel.config.cjs']
  .map((name) => path.join(__dirname, name))
  .filter(existsSync)
  .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
  .digest('hex');

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion });
