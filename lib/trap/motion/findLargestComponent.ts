import { CELL_COUNT, GRID_SIZE } from './zoneGrid';

const NEIGHBOR_OFFSETS = [-1, 1, -GRID_SIZE, GRID_SIZE];

/** Returns the largest 4-connected group among the cells of all channels. No cell may be on the grid's border. */
export function findLargestComponent(cellsByChannel: number[][]): number[] {
  'worklet';
  const cells = ([] as number[]).concat(...cellsByChannel);
  const isUnvisited = new Uint8Array(CELL_COUNT);
  for (let index = 0; index < cells.length; index++) isUnvisited[cells[index]] = 1;

  let largestComponent: number[] = [];
  for (let seedIndex = 0; seedIndex < cells.length; seedIndex++) {
    if (!isUnvisited[cells[seedIndex]]) continue;
    const component = [cells[seedIndex]];
    isUnvisited[cells[seedIndex]] = 0;
    for (let index = 0; index < component.length; index++) {
      for (let direction = 0; direction < 4; direction++) {
        const neighbor = component[index] + NEIGHBOR_OFFSETS[direction];
        if (!isUnvisited[neighbor]) continue;
        isUnvisited[neighbor] = 0;
        component.push(neighbor);
      }
    }
    if (component.length > largestComponent.length) largestComponent = component;
  }
  return largestComponent;
}
