import type { ScreenTable } from '../screen-table';

export type TemplatesParams = {
TemplateList: undefined; TemplateEditor: { id: string; pointId?: string };
};

export const templatesRoutes: ScreenTable<TemplatesParams> = {};
