import { REGION_MESSAGE } from '@thrift/core';
import type { RequestHandler } from 'express';
import { ApiError } from '../api-error.ts';
import type { RegionSettings } from '../config/settings.ts';

/** A header that arrives twice is refused if either value is blocked. */
export function refuseBlockedRegions(region: RegionSettings | null): RequestHandler {
  return (request, _response, next) => {
    const countries = (region && request.get(region.header))?.toUpperCase().split(/[\s,]+/) ?? [];
    if (countries.some((country) => region?.blockedCountries.includes(country))) {
      throw new ApiError('region_unavailable', REGION_MESSAGE);
    }
    next();
  };
}
