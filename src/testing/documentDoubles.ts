import {File, Paths} from 'expo-file-system';
import {randomUUID} from 'node:crypto';
import {extname} from 'node:path';
import {Platform} from 'react-native';

import {coded, installExpoModule} from './expoModule';

/** The native half of expo-document-picker, written from DocumentPickerModule.swift and .kt. */
export function installDocumentPickerDouble() {
  /** `wanted` is the file that the maker looks for: its name, bytes and the provider's mimeType. */
  const picker = {wanted: null};
  installExpoModule('ExpoDocumentPicker', {
    async getDocumentAsync({type, copyToCacheDirectory}) {
      const {name, mimeType, bytes} = picker.wanted ?? {};
      // A file of another type is greyed out, so the maker can only cancel.
      if (!name || !type.some(offered => offered === '*/*' || offered === mimeType))
        return {canceled: true, assets: null};
      let uri = 'content://provider/document/1';
      if (copyToCacheDirectory) {
        const copy = new File(Paths.cache, 'DocumentPicker', randomUUID() + extname(name));
        copy.create({intermediates: true});
        copy.write(bytes);
        uri = copy.uri;
      }
      // An Android provider need not tell the size.
      const size = Platform.OS === 'ios' ? bytes.length : null;
      return {canceled: false, assets: [{uri, name, mimeType, size}]};
    },
  });
  return picker;
}

/** The native half of expo-sharing, written from SharingModule.swift and .kt. */
export function installSharingDouble() {
  /** The receiving app reads each `file` when it likes, which may be after the sheet has closed. */
  const sheet = {shared: []};
  installExpoModule('ExpoSharing', {
    async shareAsync(url, {mimeType}) {
      if (![Paths.cache, Paths.document].some(({uri}) => url.startsWith(uri)))
        throw coded('ERR_SHARING_INVALID_ARGS', 'Not allowed to read file under given URL.');
      const file = new File(url);
      if (Platform.OS === 'ios' && !file.exists) throw coded('ERR_FILE_PERMISSION');
      // Both read the name from the URL's path, which ends at a "?" or a "#".
      const name = decodeURIComponent(new URL(url).pathname.split('/').at(-1));
      sheet.shared.push({name, mimeType, file});
    },
  });
  return sheet;
}
