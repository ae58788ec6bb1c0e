/** SVG path data for an ellipse centred on (`x`, `y`). */
export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** SVG path data for a rounded rectangle centred on (`x`, `y`). */
export function createBoxPath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x - innerWidth / 2} ${y - height / 2}` +
    `h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`
  );
}
