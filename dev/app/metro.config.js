module.exports = require('@pahiya/mobile-app/scripts/metroConfig')(__dirname);
