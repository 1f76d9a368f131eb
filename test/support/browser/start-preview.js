const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { ports } = require('../../../dev/emulators/ports');

const VITE_PATH = 'node_modules/.bin/vite';
const VITE_ARGUMENTS = [
  '--config=dev/vite.config.mts',
  `--outDir=../build/preview-${ports.preview}`,
];

/** Jest `globalSetup`: builds the preview and serves it. */
module.exports = async function startPreview() {
  const env = { ...process.env, NODE_ENV: 'production' };
  execFileSync(VITE_PATH, ['build', ...VITE_ARGUMENTS, '--logLevel=error'], {
    env,
    stdio: 'inherit',
  });
  const server = spawn(
    VITE_PATH,
    ['preview', ...VITE_ARGUMENTS, `--port=${ports.preview}`],
    {
      env,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  global.previewServer = server;
  // Vite prints its address once it is listening.
  await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  if (server.exitCode !== null) {
    throw new Error(`vite preview exited with code ${server.exitCode}`);
  }
};
