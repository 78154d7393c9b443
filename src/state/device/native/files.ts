import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../files';

const A4_LANDSCAPE_POINTS = { width: 842, height: 595 };

// The pickers and the printer write to these directories of the cache.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'Print'];
// A shared file must outlast the share sheet, since an Android app may read it later.
const SHARED_FILE_PATTERN = /\.(csv|gpx|pdf)$/;

const IMAGE_PICKER_OPTIONS = {
  // Compression lets a camera photo upload within the request timeout.
  quality: 0.6,
  // Converts an iPhone's HEIC photo to JPEG.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const nativeFiles: FileService = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async pickImage() {
    const asset = (await launchImageLibraryAsync(IMAGE_PICKER_OPTIONS)).assets?.[0];
    return asset ? new File(asset.uri) : null;
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_LANDSCAPE_POINTS });
    const file = new File(Paths.cache, name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async deleteCachedFiles() {
    for (const entry of Paths.cache.list()) {
      if (LIBRARY_DIRECTORY_NAMES.includes(entry.name) || SHARED_FILE_PATTERN.test(entry.name))
        entry.delete();
    }
  },
};
