import { PHONE_STORAGE_ERROR_MESSAGE } from '../constants/errorMessages';
import { showToast } from '../stores/toastStore';

export const showStorageErrorToast = () => showToast(PHONE_STORAGE_ERROR_MESSAGE);
