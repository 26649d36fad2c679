const realConfig = require('@pahiya/mobile-app/app.config');

module.exports = (context) => ({ ...realConfig(context), name: 'Pahiya (development)' });
