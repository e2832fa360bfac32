import {
  useEffect,
  useEffectEvent,
  type CSSProperties,
  type FC,
  type RefObject,
} from 'react';
import {deviceStore} from './deviceStore';

interface CameraVideoProps {
  videoRef: RefObject<HTMLVideoElement | null>;
  isActive: boolean;
  style: CSSProperties;
  openStream(): Promise<MediaStream>;
  onError(error: Error): void;
}

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const countCamera = (change: number) =>
  deviceStore.setState(state => ({
    activeCameraCount: state.activeCameraCount + change,
  }));

export const CameraVideo: FC<CameraVideoProps> = ({
  videoRef,
  isActive,
  style,
  openStream,
  onError,
}) => {
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    countCamera(1);
    const whenOpened = openStream().then(
      stream => (video.srcObject = stream),
      error => reportError(error),
    );
    return () => {
      countCamera(-1);
      whenOpened.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [isActive, openStream, videoRef]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{...FILL_STYLE, ...style}}
    />
  );
};
