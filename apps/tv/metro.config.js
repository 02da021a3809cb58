// Larger than a phone's, to be read across a room. global.css gives a browser the same.
module.exports = require('@workout-timer/app-core/metro')(__dirname, 20);
