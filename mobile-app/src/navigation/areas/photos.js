import PhotosHost from '../../components/photos/PhotosHost';
import AlbumFormScreen from '../../screens/photos/AlbumFormScreen';
import AlbumScreen from '../../screens/photos/AlbumScreen';
import AlbumsScreen from '../../screens/photos/AlbumsScreen';
import BuildEntryFormScreen from '../../screens/photos/BuildEntryFormScreen';
import PhotoViewerScreen from '../../screens/photos/PhotoViewerScreen';

export default {
  Host: PhotosHost,
  screens: {
    Albums: { component: AlbumsScreen, path: 'albums' },
    Album: { component: AlbumScreen, path: 'albums/:id' },
    AlbumForm: { component: AlbumFormScreen, path: 'album-form' },
    PhotoViewer: { component: PhotoViewerScreen, path: 'photos/:id' },
    BuildEntryForm: { component: BuildEntryFormScreen, path: 'build-entry' },
  },
};
