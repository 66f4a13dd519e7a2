import { readerFor } from '@loadgate/shared';
import { POINT_OF_EACH_TYPE } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { exportTemplateTable } from './export-table';
import { previewTemplateTable } from './import-table';

/** Options get new ids in another template. */
const withoutIds = (point: object): unknown =>
  JSON.parse(JSON.stringify(point, (key, value: unknown) => (key === 'id' ? undefined : value)));

test.each(Object.values(POINT_OF_EACH_TYPE))(
  'every setting of a $type point survives a spreadsheet',
  async (point) => {
    const reader = readerFor('en');
    const template = {
      name: 'Gate',
      vehicleTypes: [],
      branchIds: [],
      sections: [{ id: 's', title: {}, points: [point] }],
    };
    const { bytes } = await exportTemplateTable(template, 'csv', reader);
    const options = { removeUnlisted: false, defaultLanguage: 'en' };
    const { sections, problems } = await previewTemplateTable([], Buffer.from(bytes), options, reader);
    expect(problems).toEqual([]);
    expect(sections?.[0]?.points.map(withoutIds)).toEqual([withoutIds(point)]);
  },
);
