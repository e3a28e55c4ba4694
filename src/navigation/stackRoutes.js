import AlbumCoverScreen from '../screens/albums/AlbumCoverScreen';
import AlbumDetailScreen from '../screens/albums/AlbumDetailScreen';
import AlbumMemoriesScreen from '../screens/albums/AlbumMemoriesScreen';
import AddChildScreen from '../screens/children/AddChildScreen';
import DeleteChildScreen from '../screens/children/DeleteChildScreen';
import EditChildScreen from '../screens/children/EditChildScreen';
import ExportChildScreen from '../screens/export/ExportChildScreen';
import FollowingScreen from '../screens/family/FollowingScreen';
import GrowthScreen from '../screens/growth/GrowthScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import AcceptInviteScreen from '../screens/invites/AcceptInviteScreen';
import InviteScreen from '../screens/invites/InviteScreen';
import DateViewScreen from '../screens/memories/DateViewScreen';
import MediaViewerScreen from '../screens/memories/MediaViewerScreen';
import MemoryDetailScreen from '../screens/memories/MemoryDetailScreen';
import RecentlyDeletedScreen from '../screens/memories/RecentlyDeletedScreen';
import SearchResultsScreen from '../screens/memories/SearchResultsScreen';
import SearchScreen from '../screens/memories/SearchScreen';
import AddMemoryScreen from '../screens/memoryForm/AddMemoryScreen';
import EditMemoryScreen from '../screens/memoryForm/EditMemoryScreen';
import ImportByDayScreen from '../screens/memoryForm/ImportByDayScreen';
import RecordAnswerScreen from '../screens/recordBook/RecordAnswerScreen';
import RecordSectionScreen from '../screens/recordBook/RecordSectionScreen';
import ScrapbookScreen from '../screens/recordBook/ScrapbookScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import AddEmailScreen from '../screens/settings/AddEmailScreen';
import ChangeEmailScreen from '../screens/settings/ChangeEmailScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import ConfirmEmailScreen from '../screens/settings/ConfirmEmailScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import OrphanedDraftsScreen from '../screens/settings/OrphanedDraftsScreen';
import ProfileScreen from '../screens/settings/ProfileScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import UploadsScreen from '../screens/uploads/UploadsScreen';
import VaccinationsScreen from '../screens/vaccinations/VaccinationsScreen';
import VaccineScheduleScreen from '../screens/vaccinations/VaccineScheduleScreen';

/**
 * The screens of the stack above the tabs, by route name. Following and Settings are here too,
 * for a user who has no such tab.
 */
export const STACK_ROUTES = {
  About: AboutScreen,
  AcceptInvite: AcceptInviteScreen,
  AddChild: AddChildScreen,
  AddEmail: AddEmailScreen,
  AddMemory: AddMemoryScreen,
  AlbumCover: AlbumCoverScreen,
  AlbumDetail: AlbumDetailScreen,
  AlbumMemories: AlbumMemoriesScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  ConfirmEmail: ConfirmEmailScreen,
  DateView: DateViewScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteChild: DeleteChildScreen,
  EditChild: EditChildScreen,
  EditMemory: EditMemoryScreen,
  ExportChild: ExportChildScreen,
  Following: FollowingScreen,
  Growth: GrowthScreen,
  ImportByDay: ImportByDayScreen,
  Inbox: InboxScreen,
  Invite: InviteScreen,
  MediaViewer: MediaViewerScreen,
  MemoryDetail: MemoryDetailScreen,
  OrphanedDrafts: OrphanedDraftsScreen,
  Profile: ProfileScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  RecordAnswer: RecordAnswerScreen,
  RecordSection: RecordSectionScreen,
  Scrapbook: ScrapbookScreen,
  Search: SearchScreen,
  SearchResults: SearchResultsScreen,
  Settings: SettingsScreen,
  Uploads: UploadsScreen,
  Vaccinations: VaccinationsScreen,
  VaccineSchedule: VaccineScheduleScreen,
};
