const { pathToFileURL } = require('node:url');

// Stands in for Metro's assets: the import is the file's address, as it is in an iOS build.
module.exports = {
  process: (_source, file) => ({
    code: `module.exports = ${JSON.stringify(pathToFileURL(file))};`,
  }),
};
