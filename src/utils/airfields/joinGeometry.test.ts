import { computeJoinGeometry, DIAGRAM_WIDTH, RUNWAY_LENGTH } from './joinGeometry';

/** The distinct directions of the turns along `points`, on a drawing whose y axis points down. */
function listTurnDirections(points) {
  const crossProducts = points.slice(2).map((end, index) => {
    const [start, corner] = [points[index], points[index + 1]];
    return (corner.x - start.x) * (end.y - corner.y) - (corner.y - start.y) * (end.x - corner.x);
  });
  const turns = crossProducts.filter((product) => Math.abs(product) > 1e-6);
  return [...new Set(turns.map((product) => (product < 0 ? 'left' : 'right')))];
}

describe.each([
  { direction: 'left', deadSide: 'right', legHeadings: [270, 180, 90, 0] },
  { direction: 'right', deadSide: 'left', legHeadings: [90, 180, 270, 0] },
])('a $direction-hand circuit', ({ direction, deadSide, legHeadings }) => {
  const geometry = computeJoinGeometry({ direction, hasOverheadJoin: true }, 260);
  const { runwayCentre, circuit, legs, northArrow, overhead } = geometry;
  const getSide = ({ x }) => (x < runwayCentre.x ? 'left' : 'right');

  test('turns only in its own direction, from the join to final', () => {
    expect(listTurnDirections([...overhead.track, ...circuit])).toEqual([direction]);
  });

  test('is joined from the live side, with the descent on the dead side', () => {
    expect(overhead.steps.map(getSide)).toEqual([direction, deadSide, deadSide, direction]);
  });

  test('is joined across the landing threshold, then across the upwind end', () => {
    expect(overhead.track[0].y).toBeGreaterThan(runwayCentre.y + RUNWAY_LENGTH / 2);
    expect(overhead.track.at(-1).y).toBeLessThan(runwayCentre.y - RUNWAY_LENGTH / 2);
  });

  test('has arrows along crosswind, downwind, base and final', () => {
    expect(Object.values(legs).map(({ arrow }) => arrow.headingDeg)).toEqual(legHeadings);
  });

  test('shows north 100° to the right of runway 26', () => {
    expect(northArrow.headingDeg).toBe(100);
  });

  test.each([true, false])(
    'keeps north in a corner when hasOverheadJoin is %s',
    (hasOverheadJoin) => {
      const { x } = computeJoinGeometry({ direction, hasOverheadJoin }, 260).northArrow;

      expect(Math.min(x, DIAGRAM_WIDTH - x)).toBe(36);
    },
  );

  test('is drawn alone where the overhead join is prohibited', () => {
    const alone = computeJoinGeometry({ direction, hasOverheadJoin: false }, 260);

    expect([alone.overhead, listTurnDirections(alone.circuit)]).toEqual([null, [direction]]);
  });
});
