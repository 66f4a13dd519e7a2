import type { Recheck, RecheckedDefect } from './inspection.types';

export type DefectReference = Pick<Recheck, 'inspectionId' | 'pointId' | 'instance'>;
export type NamedDefect = DefectReference & RecheckedDefect;

/** An open defect as the inspector is shown it. Its comment and photos may be another carrier's, so Submit drops them. */
export interface KnownDefect extends NamedDefect {
  comment: string;
  /** On the server, or in this device's file store. */
  photos: ({ mediaPath: string } | { file: string })[];
  /** It became known after its point was answered, so that answer does not speak for it. */
  askApart?: boolean;
}
