import {useEffect, useEffectEvent, useRef, type FC} from 'react';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {QrCameraProps} from '../../../src/services/Camera';
import {openScannerStream} from './cameraStreams';
import {CameraVideo} from './CameraVideo';
import {createCanvasContext} from './images';

const DECODE_INTERVAL_MS = 120;

prepareZXingModule({overrides: {locateFile: () => wasmUrl}});

export const QrCamera: FC<QrCameraProps> = ({
  isActive,
  isTorchOn,
  onCodeRead,
  onTorchAvailabilityChange,
  onError,
}) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCodeRead);

  useEffect(() => onTorchAvailabilityChange(true), [onTorchAvailabilityChange]);

  useEffect(() => {
    const decodeFrame = async () => {
      const video = videoRef.current;
      if (!isActive || !video?.videoWidth) {
        return;
      }
      const {videoWidth: width, videoHeight: height} = video;
      const context = createCanvasContext({width, height});
      context.drawImage(video, 0, 0);
      const [code] = await readBarcodes(
        context.getImageData(0, 0, width, height),
        {formats: ['QRCode']},
      );
      if (code) {
        reportCode(code.text);
      }
    };
    const timer = setInterval(decodeFrame, DECODE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  const style = {filter: `brightness(${isTorchOn ? 1.4 : 1})`};
  return (
    <CameraVideo
      videoRef={videoRef}
      isActive={isActive}
      style={style}
      openStream={openScannerStream}
      onError={onError}
    />
  );
};
