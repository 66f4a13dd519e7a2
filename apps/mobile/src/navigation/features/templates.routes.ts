import { MANAGERS } from '@loadgate/shared';
import type { ScreenTable } from '../screen-table';

export const templatesRoutes: ScreenTable = {
  TemplateList: {
    path: 'templates',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/TemplateListScreen') as typeof import('../../screens/manager/TemplateListScreen')
      ).TemplateListScreen,
  },
  TemplateEditor: {
    path: 'templates/:id',
    roles: MANAGERS,
    load: () =>
      (
        require('../../screens/manager/TemplateEditorScreen') as typeof import('../../screens/manager/TemplateEditorScreen')
      ).TemplateEditorScreen,
  },
};
