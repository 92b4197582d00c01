import { ImportReport } from '../../platform/importReport.js';

/** An import report that also counts the products that left the menu. */
export class MenuReport extends ImportReport {
  retired = 0;

  toString() {
    return this.retired > 0
      ? `Retired ${this.retired}: missing from the file, or rejected\n${super.toString()}`
      : super.toString();
  }
}
