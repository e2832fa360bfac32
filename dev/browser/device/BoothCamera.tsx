import {useImperativeHandle, useRef, type FC} from 'react';
import {BOOTH_PHOTO_SIZE, computeCoverCrop} from '../../../domain/booth/crop';
import type {BoothCameraProps} from '../../../src/services/Camera';
import {openBoothStream} from './cameraStreams';
import {CameraVideo} from './CameraVideo';
import {createCanvasContext, encodeJpeg, loadImage} from './images';

const composePhoto = async (
  video: HTMLVideoElement,
  isMirrored: boolean,
  overlayUri: string | null,
) => {
  if (video.readyState < video.HAVE_CURRENT_DATA) {
    await new Promise(resolve =>
      video.addEventListener('loadeddata', resolve, {once: true}),
    );
  }
  const {width, height} = BOOTH_PHOTO_SIZE;
  const {scaled, left, top} = computeCoverCrop(
    {width: video.videoWidth, height: video.videoHeight},
    BOOTH_PHOTO_SIZE,
  );
  const context = createCanvasContext(BOOTH_PHOTO_SIZE);
  if (isMirrored) {
    context.setTransform(-1, 0, 0, 1, width, 0);
  }
  context.drawImage(video, -left, -top, scaled.width, scaled.height);
  context.resetTransform();
  if (overlayUri) {
    context.drawImage(await loadImage(overlayUri), 0, 0, width, height);
  }
  return URL.createObjectURL(await encodeJpeg(context));
};

export const BoothCamera: FC<BoothCameraProps> = ({
  ref,
  isActive,
  facing,
  onError,
}) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const isMirrored = facing === 'front';

  useImperativeHandle(ref, () => ({
    capturePhoto: async overlayUri => {
      if (!videoRef.current) {
        throw new Error('capturePhoto was called on an unmounted camera');
      }
      return composePhoto(videoRef.current, isMirrored, overlayUri);
    },
  }));

  const style = {transform: `scaleX(${isMirrored ? -1 : 1})`};
  return (
    <CameraVideo
      videoRef={videoRef}
      isActive={isActive}
      style={style}
      openStream={openBoothStream}
      onError={onError}
    />
  );
};
