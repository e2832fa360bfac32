import type {ComponentType, Ref} from 'react';

export interface QrCameraProps {
  /** False releases the camera. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so values repeat. */
  onCodeRead(value: string): void;
  onTorchAvailabilityChange(hasTorch: boolean): void;
  /** The device has no camera, or its session failed. */
  onError(error: Error): void;
}

export type CameraFacing = 'front' | 'back';

export interface BoothCameraHandle {
  /**
   * Captures what the viewfinder shows at `BOOTH_PHOTO_SIZE`, draws the local
   * file `overlayUri` over it unmirrored, and returns the URI of the JPEG.
   */
  capturePhoto(overlayUri: string | null): Promise<string>;
}

export interface BoothCameraProps {
  ref: Ref<BoothCameraHandle>;
  /** False releases the camera. */
  isActive: boolean;
  facing: CameraFacing;
  /** The device has no camera, or its session failed. */
  onError(error: Error): void;
}

/** Both views fill their parent and are mounted only with camera permission. */
export interface Cameras {
  QrCamera: ComponentType<QrCameraProps>;
  BoothCamera: ComponentType<BoothCameraProps>;
}
