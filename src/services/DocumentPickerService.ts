export interface PickedDocument {
  name: string;
  sizeBytes: number | null;
  /** The value to append to a `FormData` to upload the document. */
  formDataPart: Blob;
}

export interface DocumentPickerService {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
