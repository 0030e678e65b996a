// The product's own config, with its paths as seen from this folder.
module.exports = JSON.parse(JSON.stringify(require('../app.config')).replaceAll('"./', '"../'))
