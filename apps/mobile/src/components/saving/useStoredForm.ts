import { ApiError, GoneError, sameValue, type JoinRule, type SaveTarget } from '@loadgate/shared';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../common';
import { useSaveFlow } from './useSaveFlow';

interface StoredFormOptions<Stored, Input, Content> {
  schema: z.ZodType<Content, Input>;
  rule: JoinRule<Content>;
  /** What is being edited. Without it the form creates, starting from `blank`. */
  opened: Stored | undefined;
  blank: Input;
  /** The id of what it creates, if another screen waits for that. */
  newId?: string;
  contentOf: (stored: Stored) => Content;
  api: {
    get(request: { params: { id: string } }): Promise<Stored>;
    create(request: { body: Content & { id: string } }): Promise<Stored>;
    update(request: {
      params: { id: string };
      body: Partial<Content> & { revision: number };
    }): Promise<Stored>;
  };
  /** Queries to refresh after every try, since even a failed one may have changed what they hold. */
  queryKey: QueryKey;
  /** `joined`: a colleague's changes were saved with the user's. */
  onSaved: (stored: Stored, joined: boolean) => unknown;
}

const mergeDetails = z.object({ mergedInto: z.object({ id: z.string(), name: z.string() }) });

function explainMerge(error: unknown): never {
  const into = error instanceof ApiError && mergeDetails.safeParse(error.details).data?.mergedInto;
  throw into ? new GoneError('merged', into) : error;
}

/** Only these are sent, so that a save leaves alone what the user did not touch. */
const editsOf = <Content extends FieldValues>(content: Content, before: Content) =>
  Object.fromEntries(
    Object.entries(content).filter(([field, value]) => !sameValue(value, before[field])),
  ) as Partial<Content>;

/** A form for one record, action, user or branch. Show `question` in a `ClashDialog`, and `gone` in a `GoneNotice`. */
export function useStoredForm<
  Stored extends { id: string; revision: number },
  Input extends FieldValues,
  Content extends Input,
>(options: StoredFormOptions<Stored, Input, Content>) {
  const { schema, rule, opened, blank, contentOf, api, queryKey, onSaved } = options;
  const { t } = useTranslation();
  const queries = useQueryClient();
  const flow = useSaveFlow<Stored, Content>({ base: opened });
  const valuesOf = (stored?: Stored): Input => (stored ? contentOf(stored) : blank);
  const form = useZodForm(schema, { defaultValues: valuesOf(opened) as DefaultValues<Input> });
  const dirty = useWatch({
    control: form.control,
    compute: (values: Input) => !sameValue(values, valuesOf(flow.readState().base)),
  });

  // An untouched form follows a refetch. An edited one keeps its base, so that a save sees what changed meanwhile.
  const follow = useEffectEvent((stored: Stored) => {
    if (dirty || stored.id !== flow.base?.id || stored.revision <= flow.base.revision) return;
    flow.restart(stored);
    form.reset(contentOf(stored));
  });
  useEffect(() => opened && follow(opened), [opened]);

  // Chosen once, so that saving again after a lost reply cannot create twice.
  const newId = useRef(options.newId);
  const idOf = (base?: Stored) => base?.id ?? (newId.current ??= randomUUID());
  const target: SaveTarget<Stored, Content> = {
    rule,
    contentOf,
    fetch: (base) => api.get({ params: { id: idOf(base) } }).catch(explainMerge),
    send: (content, base) =>
      base
        ? api.update({
            params: { id: base.id },
            body: { ...editsOf(content, contentOf(base)), revision: base.revision },
          })
        : api.create({ body: { ...content, id: idOf() } }),
  };

  const [failure, setFailure] = useState<unknown>();
  const save = form.submit(async (content) => {
    setFailure(undefined);
    try {
      const saved = await flow.save(target, content, (joined) =>
        form.reset(joined, { keepDefaultValues: true }),
      );
      if (saved) await onSaved(saved.stored, saved.joined);
    } catch (error) {
      setFailure(error);
      throw error;
    } finally {
      void queries.invalidateQueries({ queryKey });
    }
  });

  const into = flow.gone?.into;
  function keepWork() {
    newId.current = undefined;
    // No record has revision 0, so the save joins the edits with the remaining record and asks about clashes.
    flow.restart(into && flow.base && { ...flow.base, id: into.id, revision: 0 });
    void save();
  }
  const label = into ? t('saving.gone.applyTo', { name: into.name }) : t('saving.gone.saveAsNew');
  const gone = flow.gone && { gone: flow.gone, keep: { label, onPress: keepWork } };

  return { form, save, dirty, failure, base: flow.base, question: flow.question, gone };
}
