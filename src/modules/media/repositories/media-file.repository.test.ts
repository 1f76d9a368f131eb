import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { FakeFileSystem } from '../../../../test/fakes/fake-file-system';
import { ensureMediaFile } from './media-file.repository';

function createServices() {
  const files = new FakeFileSystem();
  const download = jest.fn(({ localPath }) =>
    files.writeText(localPath, 'image'),
  );
  return { files, mediaStore: { download } };
}

function ensureFile(
  services,
  localPath,
  signal = new AbortController().signal,
) {
  return ensureMediaFile(services, { localPath }, signal);
}

it('starts no download while another is in flight', async () => {
  const services = createServices();
  services.mediaStore.download.mockReturnValue(new Promise(() => {}));

  void ensureFile(services, 'first.jpg');
  void ensureFile(services, 'second.jpg');
  await yieldToEventLoop();

  expect(services.mediaStore.download).toHaveBeenCalledTimes(1);
});

it('does not make a stored file wait for a download', async () => {
  const services = createServices();
  services.mediaStore.download.mockReturnValue(new Promise(() => {}));
  await services.files.writeText('stored.jpg', 'image');
  void ensureFile(services, 'first.jpg');

  await expect(ensureFile(services, 'stored.jpg')).resolves.toBeUndefined();
});

it('downloads a file once for two callers', async () => {
  const services = createServices();

  await Promise.all([
    ensureFile(services, 'first.jpg'),
    ensureFile(services, 'first.jpg'),
  ]);

  expect(services.mediaStore.download).toHaveBeenCalledTimes(1);
});

it('skips a download that was aborted while it waited', async () => {
  const services = createServices();
  const controller = new AbortController();

  const request = ensureFile(services, 'first.jpg', controller.signal);
  controller.abort();
  await request;

  expect(services.mediaStore.download).not.toHaveBeenCalled();
});

it('leaves no truncated file after a failed download', async () => {
  const services = createServices();
  services.mediaStore.download.mockImplementation(async ({ localPath }) => {
    await services.files.writeText(localPath, 'ima');
    throw new Error('ENOSPC');
  });

  await expect(ensureFile(services, 'first.jpg')).rejects.toThrow('ENOSPC');

  expect(await services.files.hasFile('first.jpg')).toBe(false);
});
