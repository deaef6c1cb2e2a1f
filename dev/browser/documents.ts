import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '@/services/documents';

/** Sharing downloads the file. */
export const browserDocuments: Documents = {
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  async shareDocument({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
