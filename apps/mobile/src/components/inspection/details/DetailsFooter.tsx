import { useTranslation } from 'react-i18next';
import { useBreakpoint } from '../../../theme';
import { Button, Stack, Text } from '../../common';
import type { DetailsProps } from './resolve-details';

interface DetailsFooterProps extends DetailsProps {
  /** Whether Next was pressed too early. */
  incomplete: boolean;
  onShowQuestions: () => void;
  onNext: () => void;
}

/** Says what is wanted further down, where a small screen does not show it. */
export function DetailsFooter({ fields, details, incomplete, onShowQuestions, onNext }: DetailsFooterProps) {
  const { t } = useTranslation();
  const phone = useBreakpoint() === 'phone';
  const unchosen = [
    !details.vehicle && t('holder.vehicle'),
    !details.carrier && t('holder.carrier'),
    !details.driver && t('holder.driver'),
    !details.template && t('reportText.template'),
    !details.depot && t('reportText.depot'),
  ].filter(Boolean);
  const questions = details.gaps.filter((gap) => !fields.supplied[gap]).length;
  return (
    <Stack grow gap="sm">
      {incomplete && (
        <Text variant="label" color="nok" align="center" role="alert" testID="details-incomplete">
          {unchosen.length > 0
            ? t('inspection.details.unchosen', { fields: unchosen.join(t('answer.separator')) })
            : t('inspection.details.incomplete')}
        </Text>
      )}
      {phone && !incomplete && questions > 0 && (
        <Button
          variant="tint"
          size="min"
          icon="arrow-down"
          label={`${t('inspection.gaps.title')} (${questions})`}
          onPress={onShowQuestions}
          testID="show-questions"
        />
      )}
      <Button
        size="glove"
        icon="arrow-right"
        label={t('inspection.details.next')}
        onPress={onNext}
        testID="to-points"
      />
    </Stack>
  );
}
