import type { Report } from '@loadgate/shared';
import type { Resources } from '../../context';
import type { Caller } from '../access/policy';
import { lookForLostFiles } from '../media/inspection-files';
import { findIntactPdf, readReportState } from './pdf/intact-pdf';
import { readReport } from './read-report';

/** Reads the report. If it has lost files, first checks whether they are back in the media store. */
export async function openReport(resources: Resources, caller: Caller, id: string): Promise<Report> {
  const { db, log } = resources;
  const report = await readReport(db, caller, id);
  if (!report.lostMedia?.length && !report.pdfRemadeAt) return report;
  try {
    await lookForLostFiles(resources, id);
    if (report.pdfRemadeAt) await findIntactPdf(resources, await readReportState(db, id));
  } catch (err) {
    // The record can be read without the media store.
    log.warn({ err }, 'cannot look for lost files');
  }
  return readReport(db, caller, id);
}
