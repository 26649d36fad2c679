// Node has these and a phone has not, so code that needs one, ours or a library's, must fail here too.
const INTL_IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const NOT_ON_PHONES = ['BroadcastChannel', 'Buffer', 'crypto', 'DecompressionStream', 'MessageChannel', 'WebAssembly'];

for (const name of Object.getOwnPropertyNames(Intl)) if (!INTL_IN_HERMES.includes(name)) delete Intl[name];
for (const name of NOT_ON_PHONES) delete globalThis[name];
