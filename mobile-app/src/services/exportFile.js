import { Directory, File, Paths } from 'expo-file-system';
import { ApiFailure } from '../api/request';
import { API_URL } from '../constants/addresses';
import { isDiskFull } from './fullDisk';

const REFUSALS = { 401: 'unauthorized', 403: 'premiumRequired', 429: 'tooMany' };

export const exportFolder = () => new Directory(Paths.cache, 'export');

function discard() {
  if (exportFolder().exists) exportFolder().delete();
}

// The download tells of a refusal only in its message, as "response has status: 403".
function failureOf(error) {
  const status = /has status:? (\d{3})/.exec(error.message)?.[1];
  if (status) return new ApiFailure({ code: REFUSALS[status] ?? 'serverFault' }, Number(status));
  return new ApiFailure({ code: isDiskFull(error) ? 'storage' : 'offline' });
}

function isZip(file) {
  const handle = file.open();
  const start = String.fromCharCode(...handle.readBytes(2));
  handle.close();
  return start === 'PK';
}

/** The last export, kept on this phone until the next one or until its owner signs out. */
export default {
  discard,

  /** Streams the ZIP to disk, and gives `{ uri, size }`. */
  async download(api, { name, signal, onBytes }) {
    const headers = await api.headers();
    discard();
    const options = { headers, signal, onProgress: ({ bytesWritten }) => onBytes(bytesWritten) };
    try {
      exportFolder().create();
      const file = await File.downloadFileAsync(`${API_URL}/me/export`, new File(exportFolder(), name), options);
      if (!isZip(file)) throw new Error('Something else answered, such as a Wi-Fi portal');
      return { uri: file.uri, size: file.size };
    } catch (error) {
      discard();
      throw failureOf(error);
    }
  },

  /** Copies the ZIP to a folder that the owner picks, and gives whether they picked one. */
  async saveCopy({ uri }) {
    const chosen = await Directory.pickDirectoryAsync().catch(() => null);
    if (chosen) await new File(uri).copy(chosen, { overwrite: true });
    return Boolean(chosen);
  },
};
