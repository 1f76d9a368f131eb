/** Jest `globalTeardown`. */
module.exports = function stopPreview() {
  global.previewServer.kill();
};
