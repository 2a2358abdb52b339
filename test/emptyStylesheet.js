// Jest maps CSS imports to this module.
module.exports = {};
