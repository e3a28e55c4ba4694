import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

export const sharing = {
  shareText: async ({ title, message }) => {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  /** @param {string} options.uti The Uniform Type Identifier, which iOS uses instead of `mimeType`. */
  shareFile: (uri, { title, mimeType, uti }) =>
    shareAsync(uri, { dialogTitle: title, mimeType, UTI: uti }),
};
