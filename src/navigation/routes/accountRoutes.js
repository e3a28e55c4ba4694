import AddChildScreen from '../../screens/children/AddChildScreen';
import EditChildScreen from '../../screens/children/EditChildScreen';
import AboutScreen from '../../screens/settings/AboutScreen';
import ChangeEmailScreen from '../../screens/settings/ChangeEmailScreen';
import ChangePasswordScreen from '../../screens/settings/ChangePasswordScreen';
import ConfirmEmailScreen from '../../screens/settings/ConfirmEmailScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import ProfileScreen from '../../screens/settings/ProfileScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export const accountRoutes = {
  About: AboutScreen,
  AddChild: AddChildScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  ConfirmEmail: ConfirmEmailScreen,
  DeleteAccount: DeleteAccountScreen,
  EditChild: EditChildScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
};
