import AlbumCoverScreen from '../../screens/albums/AlbumCoverScreen';
import AlbumDetailScreen from '../../screens/albums/AlbumDetailScreen';
import AlbumMemoriesScreen from '../../screens/albums/AlbumMemoriesScreen';
import AlbumsScreen from '../../screens/albums/AlbumsScreen';
import DateViewScreen from '../../screens/memories/DateViewScreen';
import HomeScreen from '../../screens/memories/HomeScreen';
import MediaViewerScreen from '../../screens/memories/MediaViewerScreen';
import MemoryDetailScreen from '../../screens/memories/MemoryDetailScreen';
import RecentlyDeletedScreen from '../../screens/memories/RecentlyDeletedScreen';
import SearchResultsScreen from '../../screens/memories/SearchResultsScreen';
import SearchScreen from '../../screens/memories/SearchScreen';

export const memoryRoutes = {
  AlbumCover: AlbumCoverScreen,
  AlbumDetail: AlbumDetailScreen,
  AlbumMemories: AlbumMemoriesScreen,
  Albums: AlbumsScreen,
  DateView: DateViewScreen,
  Home: HomeScreen,
  MediaViewer: MediaViewerScreen,
  MemoryDetail: MemoryDetailScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  Search: SearchScreen,
  SearchResults: SearchResultsScreen,
};
