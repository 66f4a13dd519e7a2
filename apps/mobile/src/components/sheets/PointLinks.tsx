import { localize, type PointReference } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useReader } from '../../hooks/useReader';
import { Button, ListRow, RowGroup } from '../common';

const SHOWN_AT_A_TIME = 30;

/** Control points, each leading to its place in the template editor. */
export function PointLinks({ points, onLeave }: { points: readonly PointReference[]; onLeave?: () => void }) {
  const { t, languages } = useReader();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  return (
    <>
      <RowGroup>
        {points.slice(0, shown).map(({ templateId, templateName, pointId, label }) => (
          <ListRow
            key={`${templateId}|${pointId}`}
            title={localize(label, languages) || t('sheets.unnamedPoint')}
            subtitle={templateName}
            testID="sheet-point-link"
            onPress={() => {
              onLeave?.();
              navigation.navigate('TemplateEditor', { id: templateId, pointId });
            }}
          />
        ))}
      </RowGroup>
      {points.length > shown && (
        <Button
          variant="text"
          label={t('sheets.showMore')}
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </>
  );
}
