import { routes } from '@loadgate/shared';
import type { FastifyInstance } from 'fastify';
import {
  createBranch,
  listBranches,
  readBranch,
  removeBranch,
  updateBranch,
} from '../services/accounts/branches';
import { changePassword } from '../services/accounts/password-changes';
import { readProfile, setLanguage } from '../services/accounts/profile';
import { refreshSession, registerDevice, signIn, signOut } from '../services/accounts/sessions';
import { createUser, listUsers, readUser, removeUser, updateUser } from '../services/accounts/users';
import { noteContact } from '../services/gate/tablets';
import { implement } from './support/implement';

const done = () => ({ done: true }) as const;

export function addAccountRoutes(app: FastifyInstance) {
  const { auth, me, devices, branches, users } = routes;
  const { ctx } = app;
  const { db } = ctx;

  implement(app, auth.login, ({ body: { email, password }, address }) =>
    signIn(ctx, { email, address }, password),
  );
  implement(app, auth.refresh, ({ body }) => refreshSession(ctx, body.refreshToken));
  implement(app, auth.logout, ({ body }) => signOut(ctx, body.refreshToken).then(done));

  implement(app, me.get, async ({ caller, query }) => {
    // A full disk must not make every tablet think that the server is failing.
    await noteContact(db, caller, query).catch((err: unknown) => ctx.log.warn({ err }, 'contact not noted'));
    return readProfile(db, caller);
  });
  implement(app, me.update, ({ caller, body }) => setLanguage(db, caller, body.language));
  implement(app, me.changePassword, ({ caller, body, address }) =>
    changePassword(ctx, caller, { ...body, address }).then(done),
  );
  implement(app, devices.register, ({ caller, body }) => registerDevice(db, caller, body).then(done));

  implement(app, branches.list, ({ caller, query }) => listBranches(db, caller, query));
  implement(app, branches.create, ({ caller, body }) => createBranch(db, caller, body));
  implement(app, branches.get, ({ caller, params }) => readBranch(db, caller, params.id));
  implement(app, branches.update, ({ caller, params, body }) => updateBranch(db, caller, params.id, body));
  implement(app, branches.remove, ({ caller, params }) => removeBranch(db, caller, params.id));

  implement(app, users.list, ({ caller, query }) => listUsers(db, caller, query));
  implement(app, users.create, ({ caller, body }) => createUser(db, caller, body));
  implement(app, users.get, ({ caller, params }) => readUser(db, caller, params.id));
  implement(app, users.update, ({ caller, params, body }) => updateUser(db, caller, params.id, body));
  implement(app, users.remove, ({ caller, params }) => removeUser(db, caller, params.id));
}
