const { name, slug, scheme, version, platforms } = require('../../app.json').expo;

// The native development build comes from the repository root. This project serves only its JavaScript.
module.exports = { name, slug, scheme, version, platforms };
