import type { ImportProblem } from '@loadgate/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, space } from '../../theme';
import { Icon, Row, Stack, Text } from '../common';
import { ShortList } from './ShortList';

const ROWS_NAMED = 12;

interface ImportProblemsProps {
  problems: readonly ImportProblem[];
  fieldLabel?: (field: string) => string | undefined;
  /** How many rows have a problem, when `problems` may hold only the first. */
  total?: number;
  tone?: 'nok' | 'warning';
  testID?: string;
}

/** Rows that share a problem are listed together, so that one missing column does not bury the rest. */
function groupProblems(problems: readonly ImportProblem[]) {
  const groups = new Map<string, ImportProblem & { rows: number[] }>();
  for (const problem of problems) {
    const key = `${problem.field}\n${problem.message}`;
    if (!groups.get(key)?.rows.push(problem.row)) groups.set(key, { ...problem, rows: [problem.row] });
  }
  return [...groups.values()];
}

export function ImportProblems({
  problems,
  fieldLabel = (field) => field,
  total = 0,
  tone = 'nok',
  testID = 'import-problems',
}: ImportProblemsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = useMemo(() => groupProblems(problems), [problems]);
  const listed = useMemo(() => new Set(problems.map(({ row }) => row)).size, [problems]);

  function place(rows: number[]) {
    const named = rows.slice(0, ROWS_NAMED).join(t('answer.separator'));
    if (rows.length > ROWS_NAMED)
      return t('imports.rowsAndMore', { rows: named, more: rows.length - ROWS_NAMED });
    return t(rows.length === 1 ? 'imports.row' : 'imports.rows', { rows: named });
  }

  return (
    <ShortList
      testID={testID}
      items={groups}
      cutNote={total > listed && t('imports.firstOnly', { shown: listed, total })}
      render={({ field, message, rows }, index) => {
        const label = field && fieldLabel(field);
        return (
          <Row key={index} gap="md" align="flex-start" style={styles.problem}>
            <Icon name={tone === 'nok' ? 'alert-circle-outline' : 'alert-outline'} color={tone} />
            <Stack gap="xs" grow>
              <Text>{label ? t('imports.rejected.reason', { field: label, reason: message }) : message}</Text>
              {rows.some((row) => row > 0) && (
                <Text variant="meta" color="muted">
                  {place(rows)}
                </Text>
              )}
            </Stack>
          </Row>
        );
      }}
    />
  );
}

const useStyles = makeStyles(() => ({
  problem: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
