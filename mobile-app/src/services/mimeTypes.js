const MIME_TYPES = { jpg: 'image/jpeg', pdf: 'application/pdf', ics: 'text/calendar' };

/** For a name that the app gave a file. */
export const mimeTypeOf = (name) => MIME_TYPES[name.split('.').pop()] ?? 'application/octet-stream';
