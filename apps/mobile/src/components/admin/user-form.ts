import { byField, byItem, passwordSchema, userFieldsSchema, type JoinRule } from '@loadgate/shared';
import { z } from 'zod';

export const userFormSchema = (isNew: boolean) =>
  userFieldsSchema
    .extend({
      password: z
        .string()
        .optional()
        .transform((typed) => typed || (isNew ? '' : undefined))
        .pipe(passwordSchema.optional()),
    })
    .refine(({ role, carrierId }) => role !== 'carrier' || carrierId, {
      path: ['carrierId'],
      params: { key: 'chooseCarrier' },
    })
    .refine(({ role, branchIds }) => role === 'carrier' || role === 'admin' || branchIds.length > 0, {
      path: ['branchIds'],
      params: { key: 'chooseBranch' },
    })
    .overwrite((user) =>
      user.role === 'carrier' ? { ...user, branchIds: [] } : { ...user, carrierId: null },
    );

export type UserContent = z.output<ReturnType<typeof userFormSchema>>;

const joinFields = byField<UserContent>({ branchIds: byItem<string>(String) });

/** The server never returns a password, which must not read as a colleague having removed the typed one. */
export const joinUser: JoinRule<UserContent> = (versions, place) =>
  joinFields({ ...versions, theirs: { ...versions.theirs, password: versions.mine.password } }, place);
