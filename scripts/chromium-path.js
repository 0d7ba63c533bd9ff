const which = require('which');

/** The system's own browser, or undefined: none is downloaded. */
module.exports =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
