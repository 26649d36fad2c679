import { compareDates } from '../dates/index.js';
import { linksTo, recordsLinkedTo, recordsOf } from '../records/index.js';

/** Albums that every owner has, so that any photo can be found: receipts and covers too. */
export const COLLECTIONS = {
  all: () => true,
  loose: ({ albumId }) => !albumId,
  shared: ({ isShared }) => isShared,
};

export const isCollection = (albumId) => Object.hasOwn(COLLECTIONS, albumId);

export const latestFirst = (records) =>
  [...records].sort((a, b) => compareDates(b.createdAt, a.createdAt) || compareDates(b.id, a.id));

/** The photos of an album or a collection, the latest first. */
export const photosIn = (table, albumId) =>
  latestFirst(
    isCollection(albumId) ? recordsOf(table).filter(COLLECTIONS[albumId]) : recordsLinkedTo(table, 'albumId', albumId),
  );

/** What shows a photo: the types of the records that name it, and 'avatar'. */
export const usesOf = (tables, user, photoId) => [
  ...linksTo('photo')
    .filter(({ from, field }) => recordsLinkedTo(tables[from], field, photoId).length)
    .map(({ from }) => from),
  ...(user.avatarPhotoId === photoId ? ['avatar'] : []),
];
