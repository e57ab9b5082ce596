import { z } from 'zod';
import { CourierDetails, Me } from '../schemas/account';
import { College, CollegeSuggestion, PlaceView } from '../schemas/campus';
import { Done, field } from '../schemas/fields';
import type { EndpointTable } from './endpoint';

export const campusEndpoints = {
  listCampuses: {
    method: 'get',
    path: '/campuses',
    summary: 'Read the college directory, revalidated by its ETag',
    public: true,
    output: z.array(College),
  },
  suggestCollege: {
    method: 'post',
    path: '/campuses/suggestions',
    summary: 'Tell the operator of a college that is not listed',
    public: true,
    input: CollegeSuggestion,
    output: Done,
  },
  chooseCampus: {
    method: 'put',
    path: '/me/campus',
    summary: 'Join or change campus',
    input: z.object({ campusId: field.id }),
    output: Me,
  },
  joinWaitlist: {
    method: 'put',
    path: '/campuses/:id/waitlist',
    summary: 'Be told when a campus opens',
    output: Me,
  },
  leaveWaitlist: {
    method: 'delete',
    path: '/campuses/:id/waitlist',
    summary: 'Leave a waitlist',
    output: Me,
  },
  listPlaces: {
    method: 'get',
    path: '/places',
    summary: 'Read your campus’s places',
    output: z.array(PlaceView),
  },
} as const satisfies EndpointTable;

export const courierEndpoints = {
  saveCourierDetails: {
    method: 'patch',
    path: '/courier/application',
    summary: 'Store the student ID or the attestation',
    input: CourierDetails,
    output: Me,
  },
  submitApplication: {
    method: 'post',
    path: '/courier/application',
    summary: 'Send the application for review',
    output: Me,
  },
  withdrawApplication: {
    method: 'delete',
    path: '/courier/application',
    summary: 'Withdraw a pending application',
    output: Me,
  },
  updateCourier: {
    method: 'patch',
    path: '/courier',
    summary: 'Switch courier mode on or off, or dismiss the introduction',
    input: z.object({ onDuty: z.boolean(), introSeen: z.literal(true) }).partial(),
    output: Me,
  },
} as const satisfies EndpointTable;
