const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** @type {string[]} The name of each locale folder. */
const languages = readdirSync(join(__dirname, '../src/locales')).filter(
  (name) => !name.includes('.'),
);

module.exports = { languages };
