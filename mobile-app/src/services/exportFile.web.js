let address = '';

const discard = () => URL.revokeObjectURL(address);

/** There is no `saveCopy` here: the browser's own download saves the file. */
export default {
  discard,

  async download(api, { signal, onBytes }) {
    const config = { responseType: 'blob', timeout: 0, signal, onDownloadProgress: ({ loaded }) => onBytes(loaded) };
    const zip = await api.get('/me/export', undefined, config);
    discard();
    address = URL.createObjectURL(zip);
    return { uri: address, size: zip.size };
  },
};
