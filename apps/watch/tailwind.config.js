const preset = require('@workout-timer/app-core/theme/tailwind-preset');

module.exports = preset(['./{app,src}/**/*.{ts,tsx}']);
