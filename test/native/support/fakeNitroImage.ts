import {jest} from '@jest/globals';

export const createdImages: FakeImage[] = [];

export const saveImage = jest.fn(
  (_image: FakeImage, format: string, _quality: number) =>
    `/app/Caches/nitro_image.${format}`,
);

/** Records the operations that produced it instead of holding pixels. */
export class FakeImage {
  isDisposed = false;

  constructor(
    readonly width: number,
    readonly height: number,
    readonly operations: string[],
  ) {
    createdImages.push(this);
  }

  async resizeAsync(width: number, height: number): Promise<FakeImage> {
    return this.deriveImage(width, height, `resize ${width}x${height}`);
  }

  async cropAsync(
    left: number,
    top: number,
    right: number,
    bottom: number,
  ): Promise<FakeImage> {
    const operation = `crop ${left},${top} to ${right},${bottom}`;
    return this.deriveImage(right - left, bottom - top, operation);
  }

  async renderIntoAsync(
    image: FakeImage,
    x: number,
    y: number,
    width: number,
    height: number,
  ): Promise<FakeImage> {
    const source = image.operations.join(', ');
    const operation = `draw (${source}) at ${x},${y} ${width}x${height}`;
    return this.deriveImage(this.width, this.height, operation);
  }

  async saveToTemporaryFileAsync(
    format: string,
    quality: number,
  ): Promise<string> {
    return saveImage(this, format, quality);
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private deriveImage(
    width: number,
    height: number,
    operation: string,
  ): FakeImage {
    return new FakeImage(width, height, [...this.operations, operation]);
  }
}

export const Images = {
  loadFromFileAsync: jest.fn(
    async (path: string) => new FakeImage(900, 1200, [`load ${path}`]),
  ),
};
