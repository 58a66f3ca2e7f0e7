// Path data, so that many shapes of one colour are a single native view.

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function createRoundedSquarePath(x: number, y: number, halfSize: number): string {
  const corner = halfSize * 0.55;
  const side = 2 * (halfSize - corner);
  const arc = `a${corner} ${corner} 0 0 1`;
  return (
    `M${x - side / 2} ${y - halfSize}h${side}${arc} ${corner} ${corner}` +
    `v${side}${arc} ${-corner} ${corner}h${-side}${arc} ${-corner} ${-corner}` +
    `v${-side}${arc} ${corner} ${-corner}z`
  );
}

export function createCrossPath(x: number, y: number, halfSize: number): string {
  const size = 2 * halfSize;
  return `M${x - halfSize} ${y - halfSize}l${size} ${size}m0 ${-size}l${-size} ${size}`;
}

/** Returns the point at `turns` of a full turn, clockwise from the top of a circle at the origin. */
export function getPolarPoint(radius: number, turns: number) {
  const angle = 2 * Math.PI * turns;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Returns a sector of a ring around the origin, spanning less than half a turn. */
export function createSectorPath(
  innerRadius: number,
  outerRadius: number,
  startTurns: number,
  endTurns: number,
): string {
  const formatPoint = (radius: number, turns: number) => {
    const { x, y } = getPolarPoint(radius, turns);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return (
    `M${formatPoint(outerRadius, startTurns)}` +
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatPoint(outerRadius, endTurns)}` +
    `L${formatPoint(innerRadius, endTurns)}` +
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatPoint(innerRadius, startTurns)}z`
  );
}
