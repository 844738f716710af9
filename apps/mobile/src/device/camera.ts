import type { ComponentType, Ref } from 'react';
import type { PermissionService } from './permission';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary file. Call it only after `onReady`. */
  takePhoto: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface ScannerProps {
  isTorchOn: boolean;
  /** Called once for each mount, with the text of the first QR code in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

/** Each view fills its parent. Only one may be mounted at a time. */
export interface CameraService extends PermissionService {
  Scanner: ComponentType<ScannerProps>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
