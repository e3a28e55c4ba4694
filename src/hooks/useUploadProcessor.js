export const useUploadProcessor = () => {};
