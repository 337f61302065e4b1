import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';

import type {DocumentPickerService} from '../DocumentPickerService';

export const documentPicker: DocumentPickerService = {
  async pickDocument() {
    try {
      // No type filter: providers report GPX under many types, or none.
      const [document] = await pick();
      const name = document.name ?? 'document';
      // React Native's FormData uploads this shape in place of a Blob.
      const file = {uri: document.uri, name, type: 'application/octet-stream'};
      return {
        name,
        sizeBytes: document.size,
        formDataPart: file as unknown as Blob,
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
