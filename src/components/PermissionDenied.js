import { useDevice } from '../context/DeviceContext';
import EmptyState from './EmptyState';

/** Explains why a denied permission is needed, and opens the app's page in the system settings. */
const PermissionDenied = ({ title, message, children }) => {
  const { links } = useDevice();

  return (
    <EmptyState
      illustration="permission"
      title={title}
      message={message}
      actionLabel="Open Settings"
      onAction={links.openSettings}
    >
      {children}
    </EmptyState>
  );
};

export default PermissionDenied;
