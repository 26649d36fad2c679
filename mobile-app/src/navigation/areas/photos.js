import PhotosHost from '../../components/photos/PhotosHost';
import AlbumFormScreen from '../../screens/albums/AlbumFormScreen';
import AlbumScreen from '../../screens/albums/AlbumScreen';
import AlbumsScreen from '../../screens/albums/AlbumsScreen';
import PhotoViewerScreen from '../../screens/albums/PhotoViewerScreen';
import BuildEntryFormScreen from '../../screens/buildLog/BuildEntryFormScreen';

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
