// CommonJS, because Jest cannot evaluate import.meta.
const path = require('node:path');

module.exports = path.join(__dirname, '..', 'migrations');
