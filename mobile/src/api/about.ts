import { aboutSchema } from '@mendlane/domain';
import { request } from './client';

export const fetchAbout = () => request(aboutSchema, { url: '/about' });
