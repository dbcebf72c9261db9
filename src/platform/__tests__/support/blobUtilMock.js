import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'ortak-files-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

/** The next HTTP response, as `{status, headers, body}`. */
export const fetchResponse = jest.fn();

/** react-native-blob-util over a temporary directory. */
export default {
  fs: {
    dirs: { CacheDir: `${root}/cache`, DocumentDir: `${root}/documents` },
    cp: (source, destination) => fs.promises.copyFile(source, destination),
    exists: async filePath => fs.existsSync(filePath),
    mkdir: directory => fs.promises.mkdir(directory, { recursive: true }),
    stat: filePath => fs.promises.stat(filePath),
    unlink: filePath => fs.promises.rm(filePath, { recursive: true }),
  },
  config: options => ({
    async fetch(method, url, headers) {
      const { body, ...info } = await fetchResponse(method, url, headers);
      fs.writeFileSync(options.path, body);
      return { info: () => info };
    },
  }),
};

export function writeTemporaryFile(name, content) {
  const filePath = path.join(fs.mkdtempSync(`${root}/picked-`), name);
  fs.writeFileSync(filePath, content);
  return filePath;
}
