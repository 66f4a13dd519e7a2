import type { ImportOutcome } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { Callout, Section } from '../common';
import { ImportChanges } from './ImportChanges';
import { ImportCounts } from './ImportCounts';
import { ImportProblems } from './ImportProblems';

interface OutcomeDetailsProps {
  outcome: ImportOutcome;
  isDownloading: boolean;
  onDownloadRejected: () => void;
}

/** What an import would do, or has done. */
export function OutcomeDetails({ outcome, isDownloading, onDownloadRejected }: OutcomeDetailsProps) {
  const { t } = useTranslation();
  const { counts, problems, warnings, changes, newCarriers, fields } = outcome;
  const fieldLabel = (field: string) => fields.find(({ id }) => id === field)?.label;
  const download = {
    label: t('imports.rejected.download'),
    icon: 'download',
    onPress: onDownloadRejected,
    disabled: isDownloading,
    testID: 'import-download-rejected',
  } as const;
  return (
    <>
      <ImportCounts counts={counts} />
      {newCarriers.count > 0 && (
        <Callout
          icon="domain-plus"
          testID="import-new-carriers"
          title={t('imports.newCarriers', { number: newCarriers.count })}
          message={[
            ...newCarriers.names,
            ...(newCarriers.count > newCarriers.names.length ? ['…'] : []),
          ].join(' · ')}
        />
      )}
      {problems.length > 0 && (
        <Section title={t('imports.rejected.title')} action={counts.rejected > 0 ? download : undefined}>
          <ImportProblems problems={problems} fieldLabel={fieldLabel} total={counts.rejected} />
        </Section>
      )}
      {warnings.length > 0 && (
        <Section title={t('imports.warnings')}>
          <ImportProblems
            problems={warnings}
            fieldLabel={fieldLabel}
            tone="warning"
            testID="import-warnings"
          />
        </Section>
      )}
      {(['updated', 'created'] as const).map(
        (kind) =>
          counts[kind] > 0 && (
            <Section key={kind} title={t(`imports.outcome.${kind}`)}>
              <ImportChanges
                testID={`import-${kind}`}
                changes={changes.filter((change) => change.outcome === kind)}
                fieldLabel={fieldLabel}
                total={counts[kind]}
              />
            </Section>
          ),
      )}
    </>
  );
}
