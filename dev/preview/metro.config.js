module.exports = require("../metroConfig").createMetroConfig(__dirname);
