import { z } from 'zod';
import {
  ADMINS,
  branchFieldsSchema,
  branchSchema,
  credentialsSchema,
  deviceSchema,
  MANAGERS,
  passwordSchema,
  profileSchema,
  ROLES,
  STAFF,
  tokensSchema,
  userFieldsSchema,
  userSchema,
} from '../types/account.types';
import { doneSchema, languageSchema, pageQuerySchema } from '../types/common.types';
import { crudRoutes, type RouteGroups } from './route';
import { tabletStatusSchema } from '../types/tablet.types';

const refreshBody = tokensSchema.pick({ refreshToken: true });

export const accountRoutes = {
  auth: {
    login: {
      method: 'POST',
      path: '/auth/login',
      summary: 'Sign in',
      access: 'public',
      body: credentialsSchema,
      reply: profileSchema.extend(tokensSchema.shape),
    },
    refresh: {
      method: 'POST',
      path: '/auth/refresh',
      summary: 'Get a new access token',
      access: 'public',
      body: refreshBody,
      reply: tokensSchema,
    },
    logout: {
      method: 'POST',
      path: '/auth/logout',
      summary: "Revoke this device's tokens",
      access: 'public',
      body: refreshBody,
      reply: doneSchema,
    },
  },
  me: {
    get: {
      method: 'GET',
      path: '/me',
      summary: 'Read your profile. A tablet reports its own state here',
      access: ROLES,
      query: tabletStatusSchema,
      reply: profileSchema,
    },
    update: {
      method: 'PATCH',
      path: '/me',
      summary: 'Change your language',
      access: ROLES,
      body: z.object({ language: languageSchema }),
      reply: profileSchema,
    },
    changePassword: {
      method: 'POST',
      path: '/me/password',
      summary: 'Change your password',
      access: ROLES,
      body: z.object({ currentPassword: z.string().max(200), newPassword: passwordSchema }),
      reply: doneSchema,
    },
  },
  devices: {
    register: {
      method: 'POST',
      path: '/devices',
      summary: 'Register for push notifications until sign-out',
      access: ROLES,
      body: deviceSchema,
      reply: doneSchema,
    },
  },
  branches: crudRoutes({
    path: '/branches',
    noun: 'a branch',
    fields: branchFieldsSchema,
    record: branchSchema,
    query: pageQuerySchema,
    read: STAFF,
    write: ADMINS,
  }),
  users: crudRoutes({
    path: '/users',
    noun: 'a user',
    fields: userFieldsSchema.extend({ password: passwordSchema }),
    record: userSchema,
    query: pageQuerySchema.extend({ search: z.string().max(100).optional() }),
    read: MANAGERS,
    write: ADMINS,
  }),
} as const satisfies RouteGroups;
