export interface Size {
  width: number;
  height: number;
}

export const BOOTH_PHOTO_SIZE: Size = {width: 1200, height: 1600};

export interface CoverCrop {
  /** The source, scaled until it covers the target. */
  scaled: Size;
  /** The target's top-left corner inside the scaled source. */
  left: number;
  top: number;
}

/** Computes the centred crop that a viewfinder in `cover` mode displays. */
export const computeCoverCrop = (source: Size, target: Size): CoverCrop => {
  const scale = Math.max(
    target.width / source.width,
    target.height / source.height,
  );
  const width = Math.max(target.width, Math.round(source.width * scale));
  const height = Math.max(target.height, Math.round(source.height * scale));
  return {
    scaled: {width, height},
    left: Math.floor((width - target.width) / 2),
    top: Math.floor((height - target.height) / 2),
  };
};
