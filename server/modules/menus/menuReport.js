import { ImportReport } from '../../platform/importReport.js';

/** An import report that also counts the products that left the menu, or kept their count. */
export class MenuReport extends ImportReport {
  retired = 0;
  keptLower = 0;

  toString() {
    return [
      this.retired > 0 &&
        `Retired ${this.retired}: missing from the file, or rejected`,
      this.keptLower > 0 &&
        `Kept the lower stock of ${this.keptLower}: sold since the file was written. Add --current if its counts are true now`,
      super.toString(),
    ]
      .filter(Boolean)
      .join('\n');
  }
}
