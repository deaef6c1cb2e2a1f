import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedDocument {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** The system's file picker and share sheet. */
export interface Documents {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareDocument(document: SharedDocument): Promise<void>;
}

export const deviceDocuments: Documents = {
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  async shareDocument({ name, mimeType, content }) {
    // The receiving app may read the file after `shareAsync` has resolved, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
