// The browser's text size, so that a screen measures the same on a device.
module.exports = require('@workout-timer/app-core/metro')(__dirname, 16);
