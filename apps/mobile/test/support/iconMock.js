/** Stands in for every Phosphor icon module. A real icon is a dozen elements, in each of six weights. */
module.exports = new Proxy({}, { get: (_target, exportName) => exportName });
