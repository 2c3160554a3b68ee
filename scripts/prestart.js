const {main} = require('./run');
const {ensureRunnable} = require('./setUp');

main(ensureRunnable);
