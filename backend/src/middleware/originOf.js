/** Where links to this server should point. Behind a proxy, a request may not know. */
export const originOf = ({ settings }, req) => new URL(settings.PUBLIC_URL ?? `${req.protocol}://${req.host}`).origin;
