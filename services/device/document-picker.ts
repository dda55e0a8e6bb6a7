import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './types';

export const documentPicker: DocumentPicker = {
  // No type filter: Android file providers disagree on the MIME types of CSV and TSV files.
  async pick() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? 0 } : null;
  },
};
