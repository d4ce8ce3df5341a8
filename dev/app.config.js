const { name, slug, version, orientation, platforms } = require("../app.json").expo;

module.exports = { name, slug, version, orientation, platforms: [...platforms, "web"] };
