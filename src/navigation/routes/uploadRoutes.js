import AddMemoryScreen from '../../screens/uploads/AddMemoryScreen';
import EditMemoryScreen from '../../screens/uploads/EditMemoryScreen';
import ImportByDayScreen from '../../screens/uploads/ImportByDayScreen';
import UploadsScreen from '../../screens/uploads/UploadsScreen';

export const uploadRoutes = {
  AddMemory: AddMemoryScreen,
  EditMemory: EditMemoryScreen,
  ImportByDay: ImportByDayScreen,
  Uploads: UploadsScreen,
};
