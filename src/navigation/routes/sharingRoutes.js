import ExportChildScreen from '../../screens/export/ExportChildScreen';
import AcceptInviteScreen from '../../screens/family/AcceptInviteScreen';
import DeleteChildScreen from '../../screens/family/DeleteChildScreen';
import FamilyScreen from '../../screens/family/FamilyScreen';
import FollowingScreen from '../../screens/family/FollowingScreen';
import InviteScreen from '../../screens/family/InviteScreen';
import InboxScreen from '../../screens/inbox/InboxScreen';

export const sharingRoutes = {
  AcceptInvite: AcceptInviteScreen,
  DeleteChild: DeleteChildScreen,
  ExportChild: ExportChildScreen,
  Family: FamilyScreen,
  Following: FollowingScreen,
  Inbox: InboxScreen,
  Invite: InviteScreen,
};
