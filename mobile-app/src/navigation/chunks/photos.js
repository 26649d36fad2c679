export default {
  Albums: () => require('../../screens/photos/AlbumsScreen').default,
  Album: () => require('../../screens/photos/AlbumScreen').default,
  AlbumForm: () => require('../../screens/photos/AlbumFormScreen').default,
  BuildEntryForm: () => require('../../screens/photos/BuildEntryFormScreen').default,
};
