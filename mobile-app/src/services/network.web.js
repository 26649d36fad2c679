const EVENTS = ['online', 'offline'];

export default {
  watch(listener) {
    const tell = () => listener(navigator.onLine);
    EVENTS.forEach((event) => window.addEventListener(event, tell));
    tell();
    return () => EVENTS.forEach((event) => window.removeEventListener(event, tell));
  },
};
