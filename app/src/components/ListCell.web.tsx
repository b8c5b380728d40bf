import { sortBy, uniq } from 'es-toolkit';
import { View, type ViewProps } from 'react-native';

const CELL = '[data-list-row]';

export function ListCell({ index, ...cell }: ViewProps & { index: number }) {
  return <View {...cell} {...{ dataSet: { listRow: index } }} />;
}

function sortCells(list: Element) {
  const cells = [...list.querySelectorAll<HTMLElement>(`:scope > ${CELL}`)];
  const ordered = sortBy(cells, [(cell) => Number(cell.dataset.listRow)]);
  if (ordered.every((cell, index) => cell === cells[index])) return;
  // A cell that is moved loses the focus, so the others are placed around that one.
  const anchorIndex = Math.max(
    0,
    ordered.findIndex((cell) => cell.contains(document.activeElement)),
  );
  ordered[anchorIndex]?.before(...ordered.slice(0, anchorIndex));
  ordered[anchorIndex]?.after(...ordered.slice(anchorIndex + 1));
}

// Recycled rows stand in the page in any order, and Tab follows the page.
document.addEventListener(
  'keydown',
  ({ key }) => {
    if (key !== 'Tab') return;
    uniq([...document.querySelectorAll(CELL)].flatMap((cell) => cell.parentElement ?? [])).forEach(sortCells);
  },
  { capture: true },
);
