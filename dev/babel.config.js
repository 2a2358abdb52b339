module.exports = require("@ringlet/mobile/babel.config");
