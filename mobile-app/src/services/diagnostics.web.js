import shareFile from './shareFile';

const EVENTS = ['error', 'unhandledrejection'];

export default {
  watchErrors(listener) {
    const tell = ({ error, reason }) => (error ?? reason) && listener(error ?? reason);
    EVENTS.forEach((event) => window.addEventListener(event, tell));
    return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
  },

  share: (text) =>
    shareFile({
      uri: `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
      name: 'pahiya-problems.txt',
      mimeType: 'text/plain',
    }),
};
