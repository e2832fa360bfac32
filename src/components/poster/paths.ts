// Builders of SVG path data. Angles are in degrees, clockwise from the x axis.

export const getPolarPoint = (
  x: number,
  y: number,
  radius: number,
  angle: number,
): [x: number, y: number] => {
  const radians = (angle * Math.PI) / 180;
  return [
    Number((x + radius * Math.cos(radians)).toFixed(1)),
    Number((y + radius * Math.sin(radians)).toFixed(1)),
  ];
};

export const traceCircle = (x: number, y: number, radius: number): string => {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfArc} ${2 * radius} 0${halfArc} ${
    -2 * radius
  } 0Z`;
};

export const traceRectangle = (
  left: number,
  top: number,
  width: number,
  height: number,
): string => `M${left} ${top}h${width}v${height}h${-width}Z`;

/** A rectangle whose shorter sides are semicircles. */
export const traceCapsule = (
  left: number,
  top: number,
  width: number,
  height: number,
): string => {
  const radius = Math.min(width, height) / 2;
  const corner = `a${radius} ${radius} 0 0 1`;
  const flatWidth = width - 2 * radius;
  const flatHeight = height - 2 * radius;
  return [
    `M${left + radius} ${top}`,
    `h${flatWidth}${corner} ${radius} ${radius}`,
    `v${flatHeight}${corner} ${-radius} ${radius}`,
    `h${-flatWidth}${corner} ${-radius} ${-radius}`,
    `v${-flatHeight}${corner} ${radius} ${-radius}Z`,
  ].join('');
};

/** A sector of at most 180 degrees. */
export const traceSector = (
  x: number,
  y: number,
  radius: number,
  startAngle: number,
  sweepAngle: number,
): string => {
  const start = getPolarPoint(x, y, radius, startAngle);
  const end = getPolarPoint(x, y, radius, startAngle + sweepAngle);
  return `M${x} ${y}L${start}A${radius} ${radius} 0 0 1 ${end}Z`;
};

/** A four-pointed star with concave sides. */
export const traceStar = (x: number, y: number, radius: number): string => {
  const sides = [0, 90, 180, 270].map(
    angle =>
      `Q${getPolarPoint(x, y, radius * 0.17, angle + 45)} ${getPolarPoint(
        x,
        y,
        radius,
        angle + 90,
      )}`,
  );
  return `M${x + radius} ${y}${sides.join('')}Z`;
};
