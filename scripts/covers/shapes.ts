export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  radius = 0,
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, color: string) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, color: string) {
  return drawEllipse(x, y, radius, radius, color);
}

export function drawRing(x: number, y: number, radius: number, color: string, width: number) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function fillPath(path: string, color: string) {
  return `<path d="${path}" fill="${color}"/>`;
}

export function strokePath(path: string, color: string, width: number, dashes = 'none') {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyTransform(transform: string, ...shapes: string[]) {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function applyOpacity(opacity: number, ...shapes: string[]) {
  return `<g opacity="${opacity}">${shapes.join('')}</g>`;
}

export function applyClip(path: string, ...shapes: string[]) {
  return `<g style="clip-path: path('${path}') view-box">${shapes.join('')}</g>`;
}

/** Draws `shapes` and their reflection in the canvas's vertical centre line. */
export function mirrorShapes(...shapes: string[]) {
  return shapes.join('') + applyTransform('translate(100) scale(-1 1)', ...shapes);
}

export function repeatShape(count: number, drawShape: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Repeats `shape` at equal angles round the origin. */
export function repeatRadially(count: number, shape: string) {
  return repeatShape(count, (index) => applyTransform(`rotate(${(index * 360) / count})`, shape));
}

/** Spreads shapes evenly over the top `height` units, by the R2 low-discrepancy sequence. */
export function scatterShapes(count: number, height: number, drawShape: (index: number) => string) {
  return repeatShape(count, (index) => {
    const x = ((0.5 + index * 0.754878) % 1) * 100;
    const y = ((0.1 + index * 0.56984) % 1) * height;
    return applyTransform(`translate(${x} ${y}) rotate(${index * 67})`, drawShape(index));
  });
}

export function drawSparkle(x: number, y: number, radius: number, color: string) {
  return applyTransform(
    `translate(${x} ${y}) scale(${radius})`,
    fillPath('M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1', color),
  );
}

export function drawBolt(x: number, y: number, scale: number, color: string) {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    fillPath('M3-10L-6 2H-1L-3 10L6-2H1Z', color),
  );
}

export function drawRays(x: number, y: number, count: number, color: string) {
  const halfWidth = 150 * Math.tan(Math.PI / count / 2);
  const ray = fillPath(`M0 0L${-halfWidth} -150H${halfWidth}Z`, color);
  return applyTransform(`translate(${x} ${y})`, repeatRadially(count, ray));
}

/** Returns a horizontal wave that overhangs both edges of the canvas. */
export function createWavePath(y: number, amplitude: number, wavelength: number, offset = 0) {
  const half = wavelength / 2;
  const rest = `t${half} 0`.repeat(Math.ceil(100 / half) + 3);
  return `M${offset - wavelength} ${y}q${half / 2} ${-2 * amplitude} ${half} 0${rest}`;
}

/** Fills the canvas below `path`, which must span its width. */
export function fillBelow(path: string, color: string) {
  return fillPath(`${path}V101H-50Z`, color);
}
