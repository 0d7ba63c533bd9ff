const which = require('which');

/** The system's own browser, or undefined: none is downloaded. The shell starts pages fastest. */
module.exports =
  process.env.CHROMIUM_PATH ??
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
