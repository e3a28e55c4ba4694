import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useRevokedAccessCleanup } from '../../hooks/useRevokedAccessCleanup';
import { useSessionExpiry } from '../../hooks/useSession';
import { useUploadProcessor } from '../../hooks/useUploadProcessor';
import { useUserSync } from '../../hooks/useUser';
import { useVaccineReminders } from '../../hooks/useVaccineReminders';

/** Runs the work that lasts as long as the session and belongs to no screen. */
const SessionServices = () => {
  useSessionExpiry();
  useUserSync();
  useRevokedAccessCleanup();
  useUploadProcessor();
  useLiveUpdates();
  useVaccineReminders();
  return null;
};

export default SessionServices;
