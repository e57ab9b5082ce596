import { z } from 'zod';
import {
  Address,
  AddressProof,
  Credentials,
  Me,
  NotificationSettings,
  PasswordChange,
  ReportInput,
  SignedIn,
  SignUp,
  SignUpDetails,
} from '../schemas/account';
import { LocationInput, LocationView } from '../schemas/campus';
import { Done, field, pageOf, PageQuery } from '../schemas/fields';
import { NotificationView } from '../schemas/notification';
import type { EndpointTable } from './endpoint';

export const authEndpoints = {
  signUp: {
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Start a sign-up and mail its code',
    public: true,
    input: SignUp,
    output: Done,
  },
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    public: true,
    input: Address,
    output: Done,
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Prove a mailbox and sign in. A password sent along becomes the account’s password',
    public: true,
    input: AddressProof.extend({
      password: field.password.optional(),
      /** For a new account. It wins over what an unproven sign-up left, which anyone could have sent. */
      signUp: SignUpDetails.optional(),
    }),
    output: SignedIn,
  },
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in by password',
    public: true,
    input: Credentials,
    output: SignedIn,
  },
  signOut: { method: 'post', path: '/auth/sign-out', summary: 'End this session', output: Done },
} as const satisfies EndpointTable;

export const accountEndpoints = {
  getMe: { method: 'get', path: '/me', summary: 'Read your account', output: Me },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Change your name, phone, photo or notification settings',
    input: z
      .object({
        name: field.name,
        phone: field.phone,
        photoId: field.id.nullable(),
        notificationSettings: NotificationSettings.partial(),
      })
      .partial(),
    output: Me,
  },
  deleteMe: { method: 'delete', path: '/me', summary: 'Delete your account', output: Done },
  changePassword: {
    method: 'put',
    path: '/me/password',
    summary: 'Set or change your password, ending your other sessions',
    input: PasswordChange,
    output: Me,
  },
  requestEmailChange: {
    method: 'post',
    path: '/me/email',
    summary: 'Mail a code to a new address',
    input: Address,
    output: Done,
  },
  confirmEmailChange: {
    method: 'put',
    path: '/me/email',
    summary: 'Prove the new address and move to it',
    input: AddressProof,
    output: Me,
  },
  savePushToken: {
    method: 'put',
    path: '/me/push-token',
    summary: 'Store this session’s push token',
    input: z.object({ token: field.line(1000, 'Give the token') }),
    output: Done,
  },
  listLocations: {
    method: 'get',
    path: '/locations',
    summary: 'List your saved locations',
    output: z.array(LocationView),
  },
  saveLocation: {
    method: 'put',
    path: '/locations/:id',
    summary: 'Add (under an id that you make) or edit a saved location',
    input: LocationInput,
    output: LocationView,
  },
  deleteLocation: {
    method: 'delete',
    path: '/locations/:id',
    summary: 'Delete a saved location',
    output: Done,
  },
  listNotifications: {
    method: 'get',
    path: '/notifications',
    summary: 'List your inbox, newest first',
    input: PageQuery,
    output: pageOf(NotificationView).extend({ unreadCount: z.int() }),
  },
  readNotifications: {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark your inbox as read',
    output: Done,
  },
} as const satisfies EndpointTable;

export const safetyEndpoints = {
  sendReport: {
    method: 'post',
    path: '/reports',
    summary: 'Report a problem, or the other person of an order, to the operator',
    input: ReportInput.extend({ key: field.key, orderId: field.id.optional() }),
    output: Done,
  },
  blockPerson: {
    method: 'post',
    path: '/orders/:id/block',
    summary: 'Never be matched again with the other person of an order',
    output: Done,
  },
  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'List the people you blocked',
    input: PageQuery,
    output: pageOf(z.object({ id: field.id, firstName: z.string(), createdAt: field.instant })),
  },
  unblock: { method: 'delete', path: '/blocks/:id', summary: 'Lift a block', output: Done },
} as const satisfies EndpointTable;
