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

export interface CameraService extends PermissionService {
  /** Fills its parent. Only one camera view may be mounted at a time. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
