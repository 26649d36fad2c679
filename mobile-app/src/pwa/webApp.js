/** A phone's store installs and updates the app, so there is no web app to start. See webApp.web.js. */
export const startWebApp = () => null;

export const startDownloads = () => {};
