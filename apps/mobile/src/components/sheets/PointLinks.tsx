import { localize, type PointReference } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useReader } from '../../hooks/useReader';
import { ListRow } from '../common';
import { ShortList } from '../imports/ShortList';

/** Control points, each leading to its place in the template editor. */
export function PointLinks({ points, onLeave }: { points: readonly PointReference[]; onLeave?: () => void }) {
  const { t, languages } = useReader();
  const navigation = useNavigation();
  return (
    <ShortList
      items={points}
      firstRows={30}
      render={({ templateId, templateName, pointId, label }) => (
        <ListRow
          key={`${templateId}|${pointId}`}
          title={localize(label, languages) || t('templates.unnamedPoint')}
          subtitle={templateName}
          testID="sheet-point-link"
          onPress={() => {
            onLeave?.();
            navigation.navigate('TemplateEditor', { id: templateId, pointId });
          }}
        />
      )}
    />
  );
}
