import { geocodingSchema, type GeocodeQuery } from '@mendlane/domain';
import { request } from './client';

export const fetchGeocoding = (params: GeocodeQuery) =>
  request(geocodingSchema, { url: '/geocode', params });
