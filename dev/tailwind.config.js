module.exports = require("@ringlet/mobile/tailwind.config");
