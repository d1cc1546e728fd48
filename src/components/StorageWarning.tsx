import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStorageHealth } from '../hooks/useStorageHealth';
import { Banner } from './Banner';

export function StorageWarning(): ReactNode {
  return (
    useStorageHealth().hasUnsavedRecords && (
      <Banner
        tint="warning"
        icon={TriangleAlertIcon}
        title="Changes aren’t being saved"
        message="This device’s storage is full or blocked. Export your times before you close the app."
      />
    )
  );
}
