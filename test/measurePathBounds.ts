import svgpath from 'svgpath';

/** The bounds of a path's segment end points, which are exact for straight-edged shapes. */
export function measurePathBounds(path) {
  const xs = [];
  const ys = [];
  svgpath(`${path}Z`).iterate((_segment, index, x, y) => {
    if (index > 0) {
      xs.push(x);
      ys.push(y);
    }
  });
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return {
    left,
    top,
    width: Math.max(...xs) - left,
    height: Math.max(...ys) - top,
  };
}
