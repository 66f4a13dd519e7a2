import { useTranslation } from 'react-i18next';
import { languageOptions } from '../common';
import { useRecordNames } from '../master-data/record-queries';
import { ClashDialog, type ClashQuestion } from '../saving/ClashDialog';
import { describeField } from '../saving/describe-field';
import type { UserContent } from './user-form';

export function UserClashDialog({ question }: { question: ClashQuestion<UserContent> }) {
  const { t } = useTranslation();
  const names = useRecordNames(
    Object.values(question.ways).map(({ carrierId }) => ({ carrierId: carrierId ?? undefined })),
  );
  const describe = describeField((user: UserContent) => ({
    displayName: [t('admin.name'), user.displayName],
    email: [t('signIn.email'), user.email],
    role: [t('admin.user.role'), t(`roles.${user.role}.name`)],
    carrierId: [t('holder.carrier'), user.carrierId && names[user.carrierId]],
    branchIds: [t('nav.Branches'), user.branchIds.map((id) => names[id]).join(t('answer.separator'))],
    language: [t('settings.language'), languageOptions.find(({ value }) => value === user.language)?.label],
    active: [t('admin.user.active'), t(user.active ? 'records.value.yes' : 'records.value.no')],
  }));
  return <ClashDialog question={question} describe={describe} />;
}
