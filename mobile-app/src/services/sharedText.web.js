// The service worker holds it: see public/shared-text.js.
export default {
  take: () =>
    new Promise((resolve) => {
      const worker = navigator.serviceWorker?.controller;
      if (!worker) return resolve(null);
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => resolve(data);
      return worker.postMessage({ type: 'takeSharedText' }, [port2]);
    }),
};
