import type { Resources } from '../../context';
import { inSnapshot, tableLines } from './catalogue';
import { ignoreSetAside } from '../reports/pdf/set-aside';
import { ensurePdf } from '../reports/pdf/stored-pdf';
import { checkCitedFiles, type CheckedFile } from '../media/cited-files';
import { verifyInspectionFiles } from '../media/inspection-files';

type Progress = (step: string) => void;

const REPORTS_A_STEP = 100;

/** Reads every cited file. Also returns the reports to update: those with a file that is lost, or was. */
export function checkMedia(
  { db, media }: Resources,
  onFault: (file: CheckedFile) => void,
  progress: Progress,
) {
  return inSnapshot(db, async (tx) => {
    const counts = { checked: 0, faulty: 0 };
    const reportIds = new Set<string>();
    for await (const file of checkCitedFiles((table) => tableLines(tx, table), media, progress)) {
      counts.checked++;
      if (file.fault) {
        counts.faulty++;
        onFault(file);
      }
      if (file.inspectionId && (file.fault ?? file.markedLost)) reportIds.add(file.inspectionId);
    }
    return { ...counts, reportIds: [...reportIds] };
  });
}

/** Notes which of a report's files are lost, so that tablets send them again, and makes its PDF again if need be. */
export async function updateReport(resources: Resources, inspectionId: string) {
  try {
    await verifyInspectionFiles(resources, inspectionId);
    await ensurePdf(resources, inspectionId).catch(ignoreSetAside);
  } catch (err) {
    // The other reports go on, and the next check finds this one again.
    resources.log.warn({ err, inspectionId }, 'report not updated');
  }
}

export async function updateReports(resources: Resources, inspectionIds: string[], progress: Progress) {
  for (const [index, id] of inspectionIds.entries()) {
    if (index % REPORTS_A_STEP === 0) progress(`Updating report ${index + 1} of ${inspectionIds.length}`);
    await updateReport(resources, id);
  }
}
