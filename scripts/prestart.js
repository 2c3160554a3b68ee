const {main} = require('./run');
const {ensureBuilt, ensureInstalled} = require('./setUp');

main(() => {
  ensureInstalled();
  ensureBuilt();
});
