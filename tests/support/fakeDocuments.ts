import type { PickedDocument, SharedDocument } from '@/services/documents';

/** Set `nextPick` to the file that the user chooses. `shared` records the share sheet. */
export function createFakeDocuments() {
  const documents = {
    nextPick: null as PickedDocument | null,
    shared: [] as SharedDocument[],
    pickDocument: async (): Promise<PickedDocument | null> => documents.nextPick,
    shareDocument: async (document: SharedDocument): Promise<void> => void documents.shared.push(document),
  };
  return documents;
}
