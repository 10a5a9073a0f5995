import { without } from '../lists/lists';
import type { HistoryChanges } from '../shifts/history';
import { oldestFirst, type Shift } from '../shifts/shift';

/** Android can't read a stored value over 2 MB. */
const SHIFTS_PER_PAGE = 200;

/** Which page holds which shift. A shift stays on its page for life, so an edit touches only that one. */
export class PageTable {
  readonly pages: Shift[][];
  private readonly pageOfShift = new Map<string, number>();

  constructor(pages: Shift[][]) {
    this.pages = pages;
    pages.forEach((shifts, page) =>
      shifts.forEach(shift => this.pageOfShift.set(shift.id, page)),
    );
  }

  /** Returns the numbers of the pages that changed. */
  apply({ put, removedIds }: HistoryChanges): Set<number> {
    const changed = new Set<number>();
    for (const id of removedIds) {
      const page = this.pageOfShift.get(id) ?? 0;
      this.pages[page] = without(this.shiftsOn(page), id);
      this.pageOfShift.delete(id);
      changed.add(page);
    }
    let withRoom = 0;
    for (const shift of put.sort(oldestFirst)) {
      let page = this.pageOfShift.get(shift.id);
      if (page === undefined) {
        while (this.shiftsOn(withRoom).length >= SHIFTS_PER_PAGE) withRoom++;
        page = withRoom;
        this.shiftsOn(page).push(shift);
        this.pageOfShift.set(shift.id, page);
      } else {
        const shifts = this.shiftsOn(page);
        shifts[shifts.findIndex(({ id }) => id === shift.id)] = shift;
      }
      changed.add(page);
    }
    return changed;
  }

  shiftsOn(page: number): Shift[] {
    return (this.pages[page] ??= []);
  }
}
