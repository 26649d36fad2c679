import PhotosHost from '../../components/photos/PhotosHost';

export default {
  chunk: () => import('../chunks/photos'),
  Host: PhotosHost,
  screens: {
    Albums: { path: 'albums' },
    Album: { path: 'albums/:id' },
    AlbumForm: { path: 'album-form' },
    PhotoViewer: { path: 'photos/:id', chunk: () => import('../chunks/gestures') },
    BuildEntryForm: { path: 'build-entry' },
  },
};
