import { getDestination } from '@/core/geo/greatCircle';
import { projectPosition, toMercator } from '@/core/geo/mercator';
import { compareThreat, createCell } from '@/core/tracks/cells';
import { findCellAt, getCellMarks } from '@/ui/tracks/cellMarks';

import { CELL_POSITION, createTrack } from '../../support/tracks';

const VIEWPORT = { ...toMercator(CELL_POSITION), zoom: 8, width: 390, height: 844 };
const NEARBY = getDestination(CELL_POSITION, 0, 3000);

const createCells = (...cells: Parameters<typeof createTrack>[1][]) =>
  cells.flatMap((fields) => createCell(createTrack(0, fields))).sort(compareThreat);
const getShownIds = (cells: ReturnType<typeof createCells>, zoom = VIEWPORT.zoom) =>
  getCellMarks({ ...VIEWPORT, zoom }, cells).map(({ cell }) => cell.cellId);

test('of two overlapping cells, the more dangerous one shows', () => {
  const cells = createCells({ cellId: 'A1' }, { cellId: 'B2', position: NEARBY, hailProb: 80 });
  expect(getShownIds(cells)).toEqual(['B2']);
});

test('a cell with a TVS is never hidden by another', () => {
  const cells = createCells({ cellId: 'A1', tvs: true }, { cellId: 'B2', position: NEARBY, tvs: true });
  expect(getShownIds(cells, 5.5)).toEqual(['A1', 'B2']);
});

test('a regional view shows no ordinary cell', () => {
  expect(getShownIds(createCells({}), 6)).toEqual([]);
});

test('a tap on a TVS far from the center finds its cell', () => {
  const vortex = getDestination(CELL_POSITION, 225, 20_000);
  const cells = createCells({ tvs: true, tvsPositions: [vortex] });
  expect(findCellAt(projectPosition(VIEWPORT, vortex), VIEWPORT, cells)?.cellId).toBe('A1');
});
