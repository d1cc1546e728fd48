import Clipboard from '@react-native-clipboard/clipboard';
import { encode as encodeBase64 } from 'js-base64';
import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';
import type { Sharing } from '../../types/services';

export const phoneSharing: Sharing = {
  copyText: async text => Clipboard.setString(text),
  // Android drops `url`, so a link goes in `message`.
  async shareText(message) {
    await Share.share({ message });
  },
  async exportFile({ name, mimeType, content }) {
    await FileShare.open({
      url: `data:${mimeType};base64,${encodeBase64(content)}`,
      type: mimeType,
      // Android adds the extension itself.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      // The library's file provider serves only the internal cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
