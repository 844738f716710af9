require('../support/batches').defineBatch(__filename);
