import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { goToTab } from '../../navigation/navigation-ref';
import { shortcutsFor, testName } from '../../navigation/screens';
import { useUser } from '../../stores';
import { ListRow, RowGroup, Section } from '../common';

export const Shortcuts = memo(function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  return (
    <Section title={t(role === 'manager' || role === 'admin' ? 'home.manage' : 'home.consult')}>
      <RowGroup>
        {role !== 'inspector' && (
          <ListRow
            icon="wrench-outline"
            title={t('actions.title')}
            subtitle={t('home.hint.Actions')}
            onPress={() => goToTab('Actions')}
            testID="link-actions"
          />
        )}
        {shortcutsFor(role).map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`nav.${name}`)}
            subtitle={t(`home.hint.${name}`)}
            onPress={() => navigation.navigate(name)}
            testID={`link-${testName(name)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
