/** `take()` gives, once, the text that another app shared to this one. Only the installed web app is a share target. */
export default { take: async () => null };
